import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";

// Dropdown chips side by side, each as wide as its words.
export default function FilterRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.betweenChips }
});
