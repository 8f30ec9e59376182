import { Canvas, Circle, Path } from "@shopify/react-native-skia";
import { StyleSheet, Text, View } from "react-native";
import { colors, textStyles, tones } from "../../constants/theme";

const SIZE = 84;
const CENTRE = SIZE / 2;
const PROGRESS_ARC = { radius: 37, width: 9 };
const TIME_ARC = { radius: 28, width: 3 };

// A whole circle that starts at the top and runs clockwise, so that Skia can trim it to a share.
function circlePath(radius) {
  const half = `A ${radius} ${radius} 0 0 1 ${CENTRE}`;
  return `M ${CENTRE} ${CENTRE - radius} ${half} ${CENTRE + radius} ${half} ${CENTRE - radius}`;
}

function Arc({ radius, width, percent, color, trackColor }) {
  return (
    <>
      <Circle cx={CENTRE} cy={CENTRE} r={radius} style="stroke" strokeWidth={width} color={trackColor} />
      {/* A path that is trimmed to nothing would be drawn whole. */}
      {percent > 0 && (
        <Path
          path={circlePath(radius)}
          end={Math.min(1, percent / 100)}
          style="stroke"
          strokeWidth={width}
          strokeCap="round"
          color={color}
        />
      )}
    </>
  );
}

// The outer arc is the progress, and the inner one the time elapsed.
export default function ProgressRing({ percent, elapsedPercent, tone }) {
  return (
    <View style={styles.ring}>
      <Canvas style={styles.canvas}>
        <Arc {...PROGRESS_ARC} percent={percent} color={tones[tone].text} trackColor={colors.track} />
        <Arc {...TIME_ARC} percent={elapsedPercent} color={colors.secondary} trackColor={colors.divider} />
      </Canvas>
      <Text style={textStyles.cardTitle} maxFontSizeMultiplier={1.1}>
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  canvas: { position: "absolute", width: SIZE, height: SIZE }
});
