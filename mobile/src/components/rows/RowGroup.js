import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing, surfaces } from "../../constants/theme";

export default function RowGroup({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;

  return (
    <View style={[surfaces.card, styles.group]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { overflow: "hidden" },
  divider: { height: 1, marginHorizontal: spacing.card, backgroundColor: colors.divider }
});
