import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Check from "lucide-react-native/icons/check";
import { StyleSheet, Text, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import SectionTitle from "../../components/basics/SectionTitle";
import Touchable from "../../components/basics/Touchable";
import CalendarProblem from "../../components/calendar/CalendarProblem";
import EmptyState from "../../components/feedback/EmptyState";
import ScrollPage from "../../components/layout/ScrollPage";
import RowGroup from "../../components/rows/RowGroup";
import RowText from "../../components/rows/RowText";
import { colors, radii, surfaces, textStyles } from "../../constants/theme";
import {
  selectCalendarProblem,
  selectCalendars,
  selectCalendarTasks,
  selectChosenCalendarId
} from "../../store/calendar/calendarSelectors";
import { chooseCalendar, requestCalendarAccess } from "../../store/calendar/calendarThunks";
import { countText } from "../../utils/countText";

const HOW_IT_WORKS =
  "Turn on “Sync to calendar” for a task, and its event follows every change. Your notes stay out of the calendar.";

function CalendarRow({ calendar, isChosen, onPress }) {
  return (
    <Touchable
      accessibilityHint={calendar.account}
      aria-checked={isChosen}
      aria-label={calendar.title}
      onPress={onPress}
      role="radio"
      style={surfaces.row}
    >
      <View style={[styles.swatch, { backgroundColor: calendar.color }]} />
      <RowText detail={calendar.account} title={calendar.title} />
      {isChosen && <Check color={colors.accent} size={22} />}
    </Touchable>
  );
}

export default function CalendarSettingsScreen() {
  const dispatch = useDispatch();
  const problem = useSelector(selectCalendarProblem);
  const calendars = useSelector(selectCalendars);
  const chosenId = useSelector(selectChosenCalendarId);
  const taskCount = useSelector((state) => selectCalendarTasks(state).length);

  if (problem === "notAsked") {
    return (
      <ScrollPage>
        <EmptyState
          actionLabel="Allow calendar access"
          icon={CalendarCheck}
          message={HOW_IT_WORKS}
          onAction={() => dispatch(requestCalendarAccess())}
          title="See your tasks in your calendar"
        />
      </ScrollPage>
    );
  }

  return (
    <ScrollPage>
      <CalendarProblem isAboveChoices />
      {calendars.length > 0 && <SectionTitle note={countText(taskCount, "synced task")} title="Add events to" />}
      <RowGroup>
        {calendars.map((calendar) => (
          <CalendarRow
            calendar={calendar}
            isChosen={calendar.id === chosenId}
            key={calendar.id}
            onPress={() => dispatch(chooseCalendar(calendar.id))}
          />
        ))}
      </RowGroup>
      <Text style={textStyles.secondary}>{HOW_IT_WORKS}</Text>
      {calendars.length > 1 && (
        <Text style={textStyles.secondary}>Choosing another calendar moves the events there.</Text>
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: radii.pill }
});
