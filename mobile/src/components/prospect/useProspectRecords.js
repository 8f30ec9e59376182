import { useSelector } from "react-redux";
import { useRecordList } from "../../hooks/useRecordList";
import { selectWaitingMoves } from "../../store/pipeline/prospectSelectors";
import { selectMyId } from "../../store/session/sessionSlice";

// A prospect's tasks, sales or stage changes: from the phone when the prospect is the user's own. None for no prospect.
export function useProspectRecords(collection, prospect) {
  const myId = useSelector(selectMyId);
  const ownerId = prospect?.ownerId === myId ? myId : null;
  return useRecordList(collection, prospect ? { ownerId, pipelineItemId: prospect.id } : null);
}

// Newest first, with the moves that are still waiting to be sent.
export function useStageHistory(prospect) {
  const list = useProspectRecords("stageChanges", prospect);
  const isListed = (move) => list.items.some(({ at, toStageId }) => at === move.at && toStageId === move.toStageId);
  const waiting = useSelector(selectWaitingMoves).filter(
    (move) => move.pipelineItemId === prospect.id && !isListed(move)
  );
  return { ...list, items: [...waiting.reverse(), ...list.items] };
}
