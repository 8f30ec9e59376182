import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../constants/theme";

// Equal columns, which wrap when a narrow phone or large text leaves each less than `minWidth`.
export default function Columns({ minWidth = 80, children }) {
  const flexBasis = minWidth * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.betweenChips },
  column: { flexGrow: 1, flexShrink: 1 }
});
