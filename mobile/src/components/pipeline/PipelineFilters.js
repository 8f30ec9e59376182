import { QUIET_AFTER_DAYS } from "@fieldpace/rules/pipeline/nextStep";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, Text, View } from "react-native";
import { colors, sizes, spacing, textStyles } from "../../constants/theme";
import DropdownChip from "../basics/DropdownChip";
import Touchable from "../basics/Touchable";

const ATTENTION_OPTIONS = [
  { value: null, label: "Any status" },
  { value: "noNextStep", label: "No next step", detail: "Open prospects with no task planned" },
  { value: "quiet", label: "Gone quiet", detail: `No contact for ${QUIET_AFTER_DAYS} days or more` }
];

export default function PipelineFilters({ owner, ownerOptions, attention, onChange, onOpenProduction }) {
  return (
    <View style={styles.row}>
      {ownerOptions.length > 0 && (
        <DropdownChip
          onChange={(value) => onChange({ owner: value })}
          options={ownerOptions}
          title="Owner"
          value={owner}
        />
      )}
      <DropdownChip
        onChange={(value) => onChange({ attention: value })}
        options={ATTENTION_OPTIONS}
        title="Show"
        value={attention}
      />
      <Touchable onPress={onOpenProduction} style={styles.link}>
        <Text style={[textStyles.strong, styles.linkText]}>Production</Text>
        <ChevronRight color={colors.accent} size={17} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.betweenChips },
  link: { flexDirection: "row", alignItems: "center", minHeight: sizes.touchTarget, marginLeft: "auto" },
  linkText: { color: colors.accent }
});
