import { ActivityIndicator, StyleSheet } from "react-native";
import { colors } from "../../constants/theme";

export default function LoadingState() {
  return <ActivityIndicator aria-label="Loading" color={colors.accent} size="large" style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: 40 }
});
