import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import { usePageEndPadding } from "./pageEnd";
import { pullToRefresh } from "./pullToRefresh";

export default function ScrollPage({ refreshing, onRefresh, children }) {
  const scroller = useRef(null);
  useScrollToTop(scroller);
  const paddingBottom = usePageEndPadding();

  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={pullToRefresh({ refreshing, onRefresh })}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.betweenCards, paddingHorizontal: spacing.gutter, paddingTop: spacing.betweenCards }
});
