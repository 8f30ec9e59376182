import { QUIET_AFTER_DAYS } from "@fieldpace/rules/pipeline/nextStep";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import Button from "../basics/Button";
import DropdownChip from "../basics/DropdownChip";

const ATTENTION_OPTIONS = [
  { value: null, label: "Any status" },
  { value: "noNextStep", label: "No next step", detail: "Open prospects with no task planned" },
  { value: "quiet", label: "Gone quiet", detail: `No contact for ${QUIET_AFTER_DAYS} days or more` }
];

export default function PipelineFilters({ ownerChooser, attention, onChange, onOpenProduction }) {
  return (
    <View style={styles.row}>
      {ownerChooser && <DropdownChip {...ownerChooser} />}
      <DropdownChip
        onChange={(value) => onChange({ attention: value })}
        options={ATTENTION_OPTIONS}
        title="Show"
        value={attention}
      />
      <Button label="Production" onPress={onOpenProduction} style={styles.link} variant="link" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.betweenChips },
  link: { marginLeft: "auto" }
});
