import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { colors, tones } from "../../constants/theme";

const BURST_MS = 1600;
const FALL = 70;
const PIECE_COUNT = 28;
const PIECE_COLORS = [colors.brightGreen, tones.warning.onDark, tones.info.text, tones.accent.onDark];
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const reach = 130 + 35 * (index % 3);
  return { x: reach * Math.cos(angle), y: reach * Math.sin(angle), color: PIECE_COLORS[index % PIECE_COLORS.length] };
});

function Piece({ x, y, color, flight }) {
  const motion = useAnimatedStyle(() => ({
    opacity: interpolate(flight.value, [0, 0.8, 1], [1, 1, 0]),
    transform: [
      { translateX: x * flight.value },
      { translateY: y * flight.value + FALL * flight.value ** 3 },
      { rotate: `${3 * x * flight.value}deg` }
    ]
  }));

  return <Animated.View style={[styles.piece, { backgroundColor: color }, motion]} testID="confetti" />;
}

// One burst from the centre of its parent, or nothing for someone who has asked for less motion.
export default function Confetti() {
  const [mayMove, setMayMove] = useState(false);
  const flight = useSharedValue(0);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) return;
      setMayMove(true);
      flight.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.quad) }));
    });
  }, [flight]);

  return mayMove && PIECES.map((piece, index) => <Piece key={index} flight={flight} {...piece} />);
}

const styles = StyleSheet.create({
  piece: { position: "absolute", width: 8, height: 14, borderRadius: 2 }
});
