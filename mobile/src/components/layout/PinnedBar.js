import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";

// Controls that stay put above a scrolling list.
export default function PinnedBar({ children }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.betweenCards,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.betweenCards,
    paddingBottom: 4
  }
});
