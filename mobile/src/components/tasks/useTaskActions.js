import { createContext, use } from "react";
import { useStore } from "react-redux";
import { useDevice } from "../../hooks/useDevice";
import { selectToday } from "../../store/clock/clockSlice";
import { editRecord } from "../../store/edits/editThunks";
import { selectProspectWithoutNextTask } from "../../store/tasks/taskSelectors";
import { changeTaskStatus, moveTaskToDay, undoTaskStatus } from "../../store/tasks/taskThunks";
import { momentText } from "../../utils/dateText";
import { showUndoToast } from "../feedback/toasts";

const STATUS_TOASTS = { open: "Task reopened", done: "Task completed", cancelled: "Task cancelled" };

// Provided by TaskPrompts.
export const ShowTaskPromptContext = createContext(null);

// What can be done to a task, each with its Undo. Subscribes to nothing, so that it costs a row no renders.
export function useTaskActions() {
  const { dispatch, getState } = useStore();
  const { haptics } = useDevice();
  const showPrompt = use(ShowTaskPromptContext);

  async function setStatus(task, status) {
    const changed = await dispatch(changeTaskStatus(task, status));
    if (!changed) return;

    haptics.tick();
    showUndoToast(STATUS_TOASTS[status], () => {
      showPrompt(null);
      dispatch(undoTaskStatus(changed, task));
    });
    const prospect = status === "done" && selectProspectWithoutNextTask(getState(), task.pipelineItemId);
    if (prospect) showPrompt({ prospectToPlan: prospect });
  }

  async function moveToDay(task, day) {
    const moved = await dispatch(moveTaskToDay(task, day));
    if (!moved) return;

    const when = momentText(moved.dueAt, selectToday(getState()));
    showUndoToast(`Task moved: ${when}`, () => dispatch(editRecord("tasks", moved, { dueAt: task.dueAt })));
  }

  return {
    setStatus,
    moveToDay,
    askWhereToMove: (task) => showPrompt({ taskToMove: task }),
    askToRecount: (tally) => showPrompt({ tallyToRecount: tally })
  };
}
