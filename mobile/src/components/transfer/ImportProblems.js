import { numberText } from "@fieldpace/rules/money";
import { groupRows } from "@fieldpace/rules/rows";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, Text, View } from "react-native";
import { spacing, textStyles } from "../../constants/theme";
import Badge from "../basics/Badge";
import SectionTitle from "../basics/SectionTitle";
import EmptyState from "../feedback/EmptyState";
import FirstFew from "../layout/FirstFew";
import RowGroup from "../rows/RowGroup";
import SwitchRow from "../rows/SwitchRow";

function ProblemRow({ problem: { row, name, message }, tone }) {
  return (
    <View accessible style={styles.problem}>
      <View style={styles.heading}>
        <Badge label={`Row ${row}`} tone={tone} />
        <Text numberOfLines={1} style={[textStyles.rowTitle, styles.name]}>
          {name}
        </Text>
      </View>
      <Text style={textStyles.secondary}>{message}</Text>
    </View>
  );
}

function ProblemSection({ title, tone, problems, children }) {
  if (!problems) return null;

  return (
    <>
      <SectionTitle note={numberText(problems.length)} title={title} />
      <FirstFew items={problems} noun={`under ${title}`}>
        {(shown) => (
          <RowGroup>
            {children}
            {shown.map((problem, index) => (
              <ProblemRow key={index} problem={problem} tone={tone} />
            ))}
          </RowGroup>
        )}
      </FirstFew>
    </>
  );
}

export default function ImportProblems({ problems, choices, onChoose }) {
  if (problems.length === 0) {
    return (
      <EmptyState icon={CircleCheck} message="Every row can be saved as it is." title="No problems" tone="success" />
    );
  }
  const problemsByKind = groupRows(problems, "kind");

  return (
    <>
      <ProblemSection problems={problemsByKind.get("columns")} title="Columns" tone="danger" />
      <ProblemSection problems={problemsByKind.get("skipped")} title="Rows held back" tone="danger" />
      <ProblemSection problems={problemsByKind.get("value")} title="Values to check" tone="warning" />
      <ProblemSection problems={problemsByKind.get("duplicate")} title="Duplicates" tone="neutral">
        <SwitchRow
          detail="They match in every imported field"
          label="Skip duplicates"
          onChange={(skips) => onChoose({ keepDuplicates: !skips })}
          value={!choices.keepDuplicates}
        />
      </ProblemSection>
    </>
  );
}

const styles = StyleSheet.create({
  problem: { gap: 4, padding: spacing.card },
  heading: { flexDirection: "row", alignItems: "center", gap: 8 },
  name: { flex: 1 }
});
