import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from "@fieldpace/rules/limits";
import { numberText } from "@fieldpace/rules/money";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Columns3 from "lucide-react-native/icons/columns-3";
import CopyCheck from "lucide-react-native/icons/copy-check";
import Eye from "lucide-react-native/icons/eye";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useState } from "react";
import Button from "../../components/basics/Button";
import Card from "../../components/basics/Card";
import ConnectionNotice from "../../components/feedback/ConnectionNotice";
import EmptyState from "../../components/feedback/EmptyState";
import ScrollPage from "../../components/layout/ScrollPage";
import MenuRow from "../../components/rows/MenuRow";
import RowGroup from "../../components/rows/RowGroup";
import ImportReview from "../../components/transfer/ImportReview";
import PastImportRow from "../../components/transfer/PastImportRow";
import PastSection, { PAST_PAGE } from "../../components/transfer/PastSection";
import { useAction } from "../../hooks/useAction";
import { useDevice } from "../../hooks/useDevice";
import { useRefresh } from "../../hooks/useRefresh";
import { useServerAnswer } from "../../hooks/useServerAnswer";
import { pickSpreadsheet } from "../../store/transfer/importThunks";
import { countText } from "../../utils/countText";

function Invitation({ onPick }) {
  return (
    <>
      <Card>
        <EmptyState
          actionLabel="Choose a file"
          icon={FileSpreadsheet}
          message={`A CSV or .xlsx file from a spreadsheet, an address book or another CRM. Up to ${numberText(MAX_IMPORT_ROWS)} rows and ${MAX_IMPORT_MEGABYTES} MB.`}
          onAction={onPick}
          title="Bring your list with you"
        />
      </Card>
      <RowGroup>
        <MenuRow detail="Columns are matched by their headings" icon={Columns3} title="No template to fill in" />
        <MenuRow detail="Nothing is saved until you confirm" icon={Eye} title="You see it first" />
        <MenuRow detail="Duplicates are skipped, and you can undo" icon={CopyCheck} title="Safe to repeat" />
      </RowGroup>
    </>
  );
}

function Success({ count, onOpenPipeline, onPick }) {
  return (
    <>
      <Card>
        <EmptyState
          actionLabel="Open the pipeline"
          icon={CircleCheck}
          message="If anything looks wrong, undo the whole import below."
          onAction={onOpenPipeline}
          title={`${countText(count, "prospect")} imported`}
          tone="success"
        />
      </Card>
      <Button label="Import another file" onPress={onPick} variant="secondary" />
    </>
  );
}

export default function ImportProspectsScreen({ navigation }) {
  const { newId } = useDevice();
  const { run } = useAction();
  // The file's bytes are held here alone, so they are gone once the screen is.
  const [file, setFile] = useState(null);
  const [result, setResult] = useState(null);
  const pastImports = useServerAnswer("/imports", PAST_PAGE);
  const refresh = useRefresh(pastImports.refresh);

  const onPick = () => run(pickSpreadsheet(), (picked) => picked && setFile({ ...picked, id: newId() }));
  const onOpenPipeline = () => navigation.popTo("Tabs", { screen: "Pipeline" });

  function onImported(counts) {
    setResult(counts);
    setFile(null);
  }

  if (file) return <ImportReview key={file.id} file={file} onImported={onImported} onPickAnother={onPick} />;

  const isUndone = pastImports.data?.items.some(({ id, undoneAt }) => id === result?.id && undoneAt);
  return (
    <ScrollPage {...refresh}>
      <ConnectionNotice message="Importing needs a connection." />
      {result && !isUndone ? (
        <Success count={result.imported} onOpenPipeline={onOpenPipeline} onPick={onPick} />
      ) : (
        <Invitation onPick={onPick} />
      )}
      <PastSection answer={pastImports} title="Past imports">
        {(past) => <PastImportRow key={past.id} past={past} />}
      </PastSection>
    </ScrollPage>
  );
}
