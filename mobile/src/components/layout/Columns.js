import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../constants/theme";

// Equal columns, which wrap when a narrow phone or large text leaves each less than `minWidth`.
// An array gives each column a width of its own.
export default function Columns({ minWidth = 80, children }) {
  const { fontScale } = useWindowDimensions();
  const widthAt = (index) => fontScale * (Array.isArray(minWidth) ? minWidth[index] : minWidth);

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={[styles.column, { flexBasis: widthAt(index) }]}>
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
