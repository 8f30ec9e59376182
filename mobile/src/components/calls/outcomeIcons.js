import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import MessageCircle from "lucide-react-native/icons/message-circle";
import PhoneMissed from "lucide-react-native/icons/phone-missed";
import Voicemail from "lucide-react-native/icons/voicemail";

export const OUTCOME_ICONS = {
  booked: CalendarPlus,
  spoke: MessageCircle,
  leftMessage: Voicemail,
  noAnswer: PhoneMissed
};
