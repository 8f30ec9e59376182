import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import MessageCircle from "lucide-react-native/icons/message-circle";
import PhoneMissed from "lucide-react-native/icons/phone-missed";
import Voicemail from "lucide-react-native/icons/voicemail";

export const OUTCOMES = {
  booked: { label: "Booked a meeting", icon: CalendarPlus },
  spoke: { label: "Spoke", icon: MessageCircle },
  leftMessage: { label: "Left a message", icon: Voicemail },
  noAnswer: { label: "No answer", icon: PhoneMissed }
};
