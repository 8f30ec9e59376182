import { prospectMatcher } from "@fieldpace/rules/search";
import { useMemo } from "react";
import { useSelector } from "react-redux";
import { useRecordList } from "../../hooks/useRecordList";
import { selectAttentionTests } from "../../store/pipeline/prospectSelectors";
import { newestFirst } from "../../store/pipeline/stageLines";
import { selectStages } from "../../store/records/organizationSelectors";
import { selectMyId } from "../../store/session/sessionSlice";

// As useRecordList, with `search` and `attention` applied to the user's own prospects as the server does to others'.
export function useProspects({ search, attention, ...filter }) {
  const isOwn = useSelector(selectMyId) === filter.ownerId;
  const list = useRecordList("pipelineItems", isOwn ? filter : { ...filter, attention, search: search || null });
  const stages = useSelector(selectStages);
  const needsAttention = useSelector((state) => (isOwn && attention ? selectAttentionTests(state)[attention] : null));

  const sorted = useMemo(() => (isOwn ? newestFirst(list.items) : list.items), [isOwn, list.items]);
  const wanted = useMemo(() => (needsAttention ? sorted.filter(needsAttention) : sorted), [sorted, needsAttention]);
  const items = useMemo(
    () => (isOwn && search ? wanted.filter(prospectMatcher(search, stages)) : wanted),
    [isOwn, wanted, search, stages]
  );

  return { ...list, items };
}
