import { useNavigation } from "@react-navigation/native";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useDispatch, useSelector } from "react-redux";
import { useDevice } from "../../hooks/useDevice";
import { selectCalendarProblem } from "../../store/calendar/calendarSelectors";
import { calendarRetryAsked } from "../../store/calendar/calendarSlice";
import { requestCalendarAccess } from "../../store/calendar/calendarThunks";
import Notice from "../feedback/Notice";

// Says why this phone cannot write events, with the one step that puts it right. Shows nothing when it can.
export default function CalendarProblem({ isAboveChoices }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { links } = useDevice();
  const problem = useSelector(selectCalendarProblem);
  if (!problem) return null;

  const openSettings = { actionLabel: "Open settings", onAction: () => links.openSettings() };
  const notices = {
    notAsked: {
      message: "Calendar access needed",
      actionLabel: "Allow",
      onAction: () => dispatch(requestCalendarAccess())
    },
    denied: { message: "Calendar access needed", ...openSettings },
    noCalendar: { message: "This phone has no calendar to add events to. Add one in your calendar app." },
    calendarGone: {
      message: "Your chosen calendar is no longer available",
      actionLabel: isAboveChoices ? null : "Choose another",
      onAction: () => navigation.navigate("CalendarSettings")
    },
    failed: {
      message: "The calendar could not be updated",
      actionLabel: "Try again",
      onAction: () => dispatch(calendarRetryAsked())
    }
  };

  return <Notice icon={CalendarOff} tone="warning" {...notices[problem]} />;
}
