import { StyleSheet, Text, View } from "react-native";
import { colors, textStyles } from "../../constants/theme";
import { FIELD_LABELS, isBlank, shownFields } from "./fieldText";
import FieldValue from "./FieldValue";

// A line for each field of `values`, with what it was before if `oldValues` is given. The text can be copied, since
// this may be the only place where it survives.
export default function FieldList({ values, oldValues, fields = shownFields(values) }) {
  return fields.map((field) => (
    <View key={field} accessible style={styles.line}>
      <Text style={[textStyles.secondary, styles.label]}>{FIELD_LABELS[field]}</Text>
      <View style={styles.values}>
        <Text selectable style={textStyles.body}>
          <FieldValue field={field} values={values} />
        </Text>
        {oldValues && !isBlank(oldValues[field]) && (
          <Text selectable style={textStyles.meta}>
            Before: <FieldValue field={field} values={oldValues} />
          </Text>
        )}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 10 },
  label: { width: "32%", color: colors.label },
  values: { flex: 1, gap: 1 }
});
