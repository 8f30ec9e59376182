import { canEditTask } from "@fieldpace/rules/access";
import { useNavigation } from "@react-navigation/native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { TASK_STATUS_LABELS } from "../../constants/taskStatuses";
import { colors, sizes, spacing, surfaces, tones } from "../../constants/theme";
import { selectToday } from "../../store/clock/clockSlice";
import { selectViewer } from "../../store/records/organizationSelectors";
import { isOverdue } from "../../store/tasks/dueTimes";
import Badge from "../basics/Badge";
import Touchable from "../basics/Touchable";
import RowText from "../rows/RowText";
import SwipeRow from "./SwipeRow";
import TaskStatusIcon from "./TaskStatusIcon";
import { useTaskActions } from "./useTaskActions";
import { useTaskSummary } from "./useTaskSummary";

const COMPLETE = { status: "done", verb: "Complete", swipe: { label: "Done", icon: Check, color: tones.success.text } };
const REOPEN = { status: "open", verb: "Reopen", swipe: { label: "Reopen", icon: RotateCcw, color: tones.info.text } };

// Under a heading that already says "Overdue", the badge only offers the move.
function TaskRow({ task, isReadOnly, isUnderOverdue, ...summarySettings }) {
  const navigation = useNavigation();
  const actions = useTaskActions();
  const today = useSelector(selectToday);
  const detail = useTaskSummary(task, summarySettings);
  const canEdit = useSelector((state) => !isReadOnly && !task.isTally && canEditTask(selectViewer(state), task));

  const isOpen = task.status === "open";
  const isLate = isOverdue(task, today);
  const toggle = isOpen ? COMPLETE : REOPEN;
  const onToggle = () => actions.setStatus(task, toggle.status);

  return (
    <SwipeRow enabled={canEdit} id={task.id} onSwipe={onToggle} {...toggle.swipe}>
      {(unlessSwiped) => (
        <>
          {canEdit ? (
            <Touchable
              aria-label={`${toggle.verb} ${task.title}`}
              onPress={unlessSwiped(onToggle)}
              style={[surfaces.iconTarget, styles.status]}
            >
              <TaskStatusIcon canEdit status={task.status} />
            </Touchable>
          ) : (
            <View
              accessible
              aria-label={TASK_STATUS_LABELS[task.status]}
              role="img"
              style={[surfaces.iconTarget, styles.status]}
            >
              <TaskStatusIcon status={task.status} />
            </View>
          )}
          <Touchable
            accessibilityActions={canEdit ? [{ name: "toggle", label: toggle.verb }] : []}
            onAccessibilityAction={onToggle}
            onPress={unlessSwiped(() => navigation.navigate("TaskDetail", { id: task.id, isReadOnly }))}
            style={styles.body}
          >
            <RowText detail={detail} numberOfLines={2} title={task.title} titleStyle={!isOpen && styles.closedTitle} />
            {isOpen && !isLate && task.dueAt && task.calendarSync && (
              <CalendarCheck color={colors.secondary} size={18} />
            )}
            {isLate && !canEdit && !isUnderOverdue && <Badge label="Overdue" tone="danger" />}
          </Touchable>
          {isLate && canEdit && (
            <Touchable
              aria-label={`Move overdue ${task.title}`}
              onPress={unlessSwiped(() => actions.askWhereToMove(task))}
              style={styles.overdue}
            >
              <Badge label={isUnderOverdue ? "Move" : "Overdue"} tone="danger" trailingIcon={ChevronDown} />
            </Touchable>
          )}
        </>
      )}
    </SwipeRow>
  );
}

// Tasks are compared by value, because a list that is read from the server again holds new objects for old tasks.
function isSameRow({ task, ...settings }, { task: nextTask, ...nextSettings }) {
  return shallowEqual(task, nextTask) && shallowEqual(settings, nextSettings);
}

export default memo(TaskRow, isSameRow);

const styles = StyleSheet.create({
  status: { marginHorizontal: 3 },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 58,
    paddingRight: spacing.card,
    paddingVertical: 10
  },
  closedTitle: { color: colors.secondary, textDecorationLine: "line-through" },
  overdue: { justifyContent: "center", minHeight: sizes.touchTarget, paddingRight: spacing.card }
});
