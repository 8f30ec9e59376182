import { useState } from "react";
import { useSelector } from "react-redux";
import { selectStagesById } from "../../store/records/organizationSelectors";
import KeepProductionDialog from "../production/KeepProductionDialog";
import WinDialog from "../production/WinDialog";

// What a stage move asks: to record the sale on winning, and whether to keep it on leaving a won stage.
// `ask(moved, fromStageId)` gives whether there is a question. The screen draws `dialog`.
// `sales` comes from useProspectSales.
export function useStageQuestion(sales, onAnswered) {
  const stagesById = useSelector(selectStagesById);
  const [moved, setMoved] = useState(null);
  const isWon = (stageId) => stagesById[stageId]?.kind === "won";

  function hasQuestion(prospect, fromStageId) {
    if (prospect.stageId === fromStageId) return false;
    if (isWon(prospect.stageId)) return !sales.isRecorded;
    return isWon(fromStageId) && (sales.items.length > 0 || sales.hasUnread);
  }

  function ask(prospect, fromStageId) {
    const isAsked = hasQuestion(prospect, fromStageId);
    if (isAsked) setMoved(prospect);
    return isAsked;
  }

  function onClose() {
    setMoved(null);
    onAnswered?.();
  }

  const Question = isWon(moved?.stageId) ? WinDialog : KeepProductionDialog;
  return { ask, dialog: moved && <Question onClose={onClose} prospect={moved} sales={sales} /> };
}
