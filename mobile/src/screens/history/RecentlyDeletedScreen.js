import { DAYS_TO_RESTORE } from "@fieldpace/rules/limits";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { useState } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import ChipRow from "../../components/basics/ChipRow";
import EmptyState from "../../components/feedback/EmptyState";
import { showUndoToast } from "../../components/feedback/toasts";
import DeletedRow from "../../components/history/DeletedRow";
import ListPage from "../../components/layout/ListPage";
import PinnedBar from "../../components/layout/PinnedBar";
import { useServerAnswer } from "../../hooks/useServerAnswer";
import { removeRecord, restoreRecord } from "../../store/edits/editThunks";
import { selectStillDeleted } from "../../store/server/answerSelectors";
import { RECORD_NOUNS } from "../../utils/recordLabel";

const KINDS = [
  { value: null, label: "All" },
  { value: "tasks", label: "Tasks" },
  { value: "goals", label: "Goals" },
  { value: "pipelineItems", label: "Prospects" },
  { value: "production", label: "Sales" }
];

export default function RecentlyDeletedScreen() {
  const dispatch = useDispatch();
  const [kind, setKind] = useState(null);
  const answer = useServerAnswer("/deleted-records", { collection: kind });
  const items = useSelector((state) => selectStillDeleted(state, answer), shallowEqual);

  async function onRestore({ collection, record }) {
    const restored = await dispatch(restoreRecord(collection, record));
    if (!restored) return;
    showUndoToast(`The ${RECORD_NOUNS[collection]} is back`, () => dispatch(removeRecord(collection, restored)));
  }

  return (
    <>
      <PinnedBar>
        <ChipRow onChange={setKind} options={KINDS} scrolls value={kind} />
      </PinnedBar>
      <ListPage
        data={items}
        empty={
          <EmptyState
            icon={ArchiveRestore}
            message={`Whatever is deleted waits here for ${DAYS_TO_RESTORE} days, and is then erased for good.`}
            title={kind ? `No deleted ${RECORD_NOUNS[kind]}s` : "Nothing to restore"}
          />
        }
        list={answer}
        renderItem={({ item }) => <DeletedRow item={item} onRestore={onRestore} />}
      />
    </>
  );
}
