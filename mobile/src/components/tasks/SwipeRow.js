import { useLayoutEffect, useRef } from "react";
import { StyleSheet, Text, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { colors, spacing } from "../../constants/theme";

const ACTS_AFTER = 64;
const RELEASE_MS = 150;

// A swipe either way past a short distance runs the action, and the row springs back. `id` names what the row
// shows: when a list reuses the row for something else, it starts closed.
// The row moves with the finger, so lifting it can also count as a tap. `children` is therefore a function, which
// gets `unlessSwiped` to wrap its tap handlers in.
export default function SwipeRow({ id, label, icon: Icon, color, onSwipe, enabled, children }) {
  const swipeable = useRef(null);
  const shownId = useRef(id);
  const isSwiped = useRef(false);

  useLayoutEffect(() => {
    if (shownId.current !== id) swipeable.current.reset();
    shownId.current = id;
  }, [id]);

  function onWillOpen() {
    swipeable.current?.close();
    onSwipe();
  }

  const unlessSwiped = (onTap) => () => {
    if (!isSwiped.current) onTap();
  };

  const renderAction = () => (
    <View aria-hidden>
      <View style={[styles.backdrop, { backgroundColor: color }]} />
      <View style={styles.action}>
        <Icon color={colors.onDark} size={20} />
        <Text style={styles.label}>{label}</Text>
      </View>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      childrenContainerStyle={styles.front}
      enabled={enabled}
      leftThreshold={ACTS_AFTER}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableWillClose={() => setTimeout(() => (isSwiped.current = false), RELEASE_MS)}
      onSwipeableWillOpen={onWillOpen}
      overshootFriction={8}
      renderLeftActions={renderAction}
      renderRightActions={renderAction}
      rightThreshold={ACTS_AFTER}
    >
      {children(unlessSwiped)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  front: { flexDirection: "row", alignItems: "center", backgroundColor: colors.card },
  action: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.gutter },
  // Wider than the action, so that its colour fills the gap when the row is pulled further.
  backdrop: { position: "absolute", top: 0, bottom: 0, left: "-200%", right: "-200%" },
  label: { fontSize: 14, fontWeight: "700", color: colors.onDark }
});
