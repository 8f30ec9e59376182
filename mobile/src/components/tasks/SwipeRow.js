import { useLayoutEffect, useRef } from "react";
import { StyleSheet, Text, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { colors, spacing } from "../../constants/theme";

const ACTS_AFTER = 64;

// A swipe either way past a short distance runs the action, and the row springs back. `id` names what the row
// shows: when a list reuses the row for something else, it starts closed.
export default function SwipeRow({ id, label, icon: Icon, color, onSwipe, children }) {
  const swipeable = useRef(null);
  const shownId = useRef(id);

  useLayoutEffect(() => {
    if (shownId.current !== id) swipeable.current.reset();
    shownId.current = id;
  }, [id]);

  function onWillOpen() {
    swipeable.current?.close();
    onSwipe();
  }

  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <View style={[styles.backdrop, { backgroundColor: color }]} />
      <Icon color={colors.onDark} size={20} />
      <Text style={styles.label}>{label}</Text>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      childrenContainerStyle={styles.front}
      leftThreshold={ACTS_AFTER}
      onSwipeableWillOpen={onWillOpen}
      overshootFriction={8}
      renderLeftActions={renderAction}
      renderRightActions={renderAction}
      rightThreshold={ACTS_AFTER}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  front: { backgroundColor: colors.card },
  action: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.gutter },
  // Wider than the action, so that its colour fills the gap when the row is pulled further.
  backdrop: { position: "absolute", top: 0, bottom: 0, left: "-200%", right: "-200%" },
  label: { fontSize: 14, fontWeight: "700", color: colors.onDark }
});
