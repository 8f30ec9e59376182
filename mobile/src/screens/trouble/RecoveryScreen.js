import { StatusBar } from "expo-status-bar";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ScrollView, StyleSheet, Text } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import EmptyState from "../../components/feedback/EmptyState";
import { colors, spacing, textStyles } from "../../constants/theme";

// Takes the place of the whole app when a screen throws. The store, and so the queue, lives on above it.
export default function RecoveryScreen({ error, resetErrorBoundary }) {
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          actionLabel="Start again"
          icon={TriangleAlert}
          message="This screen stopped working. Everything that you saved is safe, and will still sync."
          onAction={resetErrorBoundary}
          title="Fieldpace hit a problem"
          tone="warning"
        />
        <Text selectable style={[textStyles.meta, styles.cause]}>
          {String(error)}
        </Text>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: "center", padding: spacing.gutter },
  cause: { textAlign: "center" }
});
