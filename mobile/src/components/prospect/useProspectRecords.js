import { winProductionId } from "@fieldpace/rules/pipeline/win";
import { useSelector } from "react-redux";
import { useRecordList } from "../../hooks/useRecordList";
import { hasProduction, selectWaitingMoves } from "../../store/pipeline/prospectSelectors";
import { selectRecord } from "../../store/records/recordSelectors";
import { selectMyId } from "../../store/session/sessionSlice";

// A prospect's tasks, sales or stage changes: from the phone when the prospect is the user's own. None for no prospect.
export function useProspectRecords(collection, prospect) {
  const myId = useSelector(selectMyId);
  const ownerId = prospect?.ownerId === myId ? myId : null;
  return useRecordList(collection, prospect ? { ownerId, pipelineItemId: prospect.id } : null);
}

// As useProspectRecords, with whether anything `isRecorded` for the prospect. `hasUnread` means that its row in the
// pipeline told of sales which this phone has not been able to read.
export function useProspectSales(prospect) {
  const list = useProspectRecords("production", prospect);
  const isOutOfDate = list.isLoading || Boolean(list.error);
  const missingWinId = isOutOfDate && prospect.hasProduction && list.items.length === 0 && winProductionId(prospect.id);
  const isWinRemoved = useSelector((state) => selectRecord(state, "production", missingWinId) === null);

  const hasUnread = Boolean(missingWinId) && !isWinRemoved;
  return { ...list, hasUnread, isRecorded: hasUnread || (Boolean(prospect) && hasProduction(prospect, list.items)) };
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
