import { canNameProspects } from "@fieldpace/rules/importMapping";
import { numberText } from "@fieldpace/rules/money";
import CloudOff from "lucide-react-native/icons/cloud-off";
import FileX from "lucide-react-native/icons/file-x";
import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { textStyles } from "../../constants/theme";
import { countText } from "../../utils/countText";
import { dotted } from "../../utils/dotted";
import SegmentedSwitch from "../basics/SegmentedSwitch";
import SummaryCard from "../basics/SummaryCard";
import EmptyState from "../feedback/EmptyState";
import LoadingState from "../feedback/LoadingState";
import DiscardGuard from "../forms/DiscardGuard";
import HeaderAction from "../layout/HeaderAction";
import ScrollPage from "../layout/ScrollPage";
import ImportFooter from "./ImportFooter";
import ImportMatching from "./ImportMatching";
import ImportProblems from "./ImportProblems";
import ImportRows from "./ImportRows";
import { useImportPreview } from "./useImportPreview";
import { useImportSending } from "./useImportSending";

const PARTS = [
  { value: "rows", label: "Preview" },
  { value: "matching", label: "Matching" },
  { value: "problems", label: "Problems" }
];

function NotRead({ fileName, error, onRetry, onPickAnother }) {
  const mayPass = error.isUnreachable || error.code === "busy";
  const nextStep = mayPass
    ? { icon: CloudOff, actionLabel: "Try again", onAction: onRetry }
    : { icon: FileX, actionLabel: "Choose another file", onAction: onPickAnother };

  return (
    <ScrollPage>
      <EmptyState message={error.message} title={`${fileName} was not read`} tone="warning" {...nextStep} />
    </ScrollPage>
  );
}

function FileSummary({ fileName, preview: { counts, mapping, problems }, keepsDuplicates }) {
  const valueCount = problems.filter((problem) => problem.kind === "value").length;
  const problemsText = dotted(
    !canNameProspects(mapping) && "A column of names is needed",
    counts.skipped > 0 && `${numberText(counts.skipped)} held back`,
    valueCount > 0 && `${countText(valueCount, "value")} to check`,
    counts.duplicates > 0 && `${countText(counts.duplicates, "duplicate")} ${keepsDuplicates ? "kept" : "skipped"}`
  );

  return (
    <SummaryCard tag={fileName}>
      <Text style={textStyles.summaryTitle}>{countText(counts.imported, "prospect")} ready</Text>
      <Text style={textStyles.summaryMeta}>{problemsText || "Every row was read"}</Text>
    </SummaryCard>
  );
}

export default function ImportReview({ file, onPickAnother, onImported }) {
  const [part, setPart] = useState("rows");
  const reading = useImportPreview(file);
  const { preview, error, choices, choose } = reading;
  const sending = useImportSending(file, choices, onImported);

  if (!preview && !error) return <LoadingState />;
  if (!preview)
    return <NotRead error={error} fileName={file.name} onPickAnother={onPickAnother} onRetry={reading.retry} />;

  const isSending = sending.sentShare !== null;
  return (
    <View pointerEvents={isSending ? "none" : "auto"} style={styles.page}>
      <HeaderAction disabled={isSending} label="New file" onPress={onPickAnother} />
      <ScrollPage>
        <FileSummary fileName={file.name} keepsDuplicates={choices.keepDuplicates} preview={preview} />
        <SegmentedSwitch onChange={setPart} options={PARTS} value={part} />
        {part === "rows" && <ImportRows onShow={setPart} preview={preview} />}
        {part === "matching" && <ImportMatching choices={choices} onChoose={choose} preview={preview} />}
        {part === "problems" && <ImportProblems choices={choices} onChoose={choose} problems={preview.problems} />}
      </ScrollPage>
      <ImportFooter reading={reading} sending={sending} />
      <DiscardGuard form={{ isDirty: Object.keys(choices).length > 0, isHandedOver: () => isSending }} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 }
});
