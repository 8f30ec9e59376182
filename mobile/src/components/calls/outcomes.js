import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import MessageCircle from "lucide-react-native/icons/message-circle";
import PhoneMissed from "lucide-react-native/icons/phone-missed";
import Voicemail from "lucide-react-native/icons/voicemail";
import { OUTCOME_LABELS } from "../../constants/callOutcomes";

export const OUTCOMES = {
  booked: { label: OUTCOME_LABELS.booked, icon: CalendarPlus },
  spoke: { label: OUTCOME_LABELS.spoke, icon: MessageCircle },
  leftMessage: { label: OUTCOME_LABELS.leftMessage, icon: Voicemail },
  noAnswer: { label: OUTCOME_LABELS.noAnswer, icon: PhoneMissed }
};
