import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, sizes, spacing, textStyles } from "../../constants/theme";
import { useViewedUser } from "../../hooks/useViewedUser";
import { selectOverseenUsers } from "../../store/records/organizationSelectors";
import DropdownChip from "../basics/DropdownChip";
import Touchable from "../basics/Touchable";
import { QUIET_AFTER_DAYS } from "@fieldpace/rules/pipeline/nextStep";

export const WHOLE_TEAM = "team";

const ATTENTION_OPTIONS = [
  { value: null, label: "Any status" },
  { value: "noNextStep", label: "No next step", detail: "Open prospects with no task planned" },
  { value: "quiet", label: "Gone quiet", detail: `No contact for ${QUIET_AFTER_DAYS} days or more` }
];

function ownerOptions(me, overseen) {
  return [
    { value: me.id, label: "Mine" },
    { value: WHOLE_TEAM, label: me.role === "admin" ? "Everyone" : "My team" },
    ...overseen.map((user) => ({ value: user.id, label: user.name, detail: user.active ? undefined : "Deactivated" }))
  ];
}

export default function PipelineFilters({ owner, attention, onChange, onOpenProduction }) {
  const { user, isReadOnly } = useViewedUser();
  const overseen = useSelector(selectOverseenUsers);

  return (
    <View style={styles.row}>
      {!isReadOnly && overseen.length > 0 && (
        <DropdownChip
          onChange={(value) => onChange({ owner: value })}
          options={ownerOptions(user, overseen)}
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
