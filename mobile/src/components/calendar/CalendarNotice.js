import { useSelector } from "react-redux";
import { selectCalendarTasks } from "../../store/calendar/calendarSelectors";
import CalendarProblem from "./CalendarProblem";

// For a task's detail: says so when the task should be in this phone's calendar and cannot be.
export default function CalendarNotice({ task }) {
  const isForThisPhone = useSelector((state) => selectCalendarTasks(state).some(({ id }) => id === task.id));
  return isForThisPhone ? <CalendarProblem /> : null;
}
