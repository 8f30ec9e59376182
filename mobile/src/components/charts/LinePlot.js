import { Canvas, Circle, DashPathEffect, Path } from "@shopify/react-native-skia";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";

// The canvas reaches past the plot, so that a dot on its edge is not cut in half.
const BLEED = 6;
const MOST_DOTS = 14;

function pathThrough(points) {
  return `M ${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(" L ")}`;
}

function FilledLine({ points, baseline, hasRoomForDots }) {
  const last = points[points.length - 1];
  const outline = [{ x: points[0].x, y: baseline }, ...points, { x: last.x, y: baseline }];
  const dots = hasRoomForDots ? points : [last];

  return (
    <>
      <Path path={`${pathThrough(outline)} Z`} color={colors.accent} opacity={0.1} />
      <Path path={pathThrough(points)} style="stroke" strokeWidth={3} strokeJoin="round" color={colors.accent} />
      {dots.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={4} color={colors.accent} />
      ))}
    </>
  );
}

// The drawn part of a LineChart. It fills its parent, with `highest` at the top and `lastPosition` at the right.
export default function LinePlot({ values, lastPosition, highest, guideEnd }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const at = (position, value) => ({
    x: BLEED + (width * position) / lastPosition,
    y: BLEED + height * (1 - value / highest)
  });
  const guidePath = pathThrough([at(0, 0), at(lastPosition, guideEnd)]);

  return (
    <View style={styles.plot} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Canvas style={styles.canvas}>
        <Path path={guidePath} style="stroke" strokeWidth={1.2} color={colors.secondary}>
          <DashPathEffect intervals={[5, 4]} />
        </Path>
        {values.length > 0 && (
          <FilledLine
            points={values.map((value, position) => at(position, value))}
            baseline={at(0, 0).y}
            hasRoomForDots={lastPosition < MOST_DOTS}
          />
        )}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, pointerEvents: "none" },
  canvas: { position: "absolute", top: -BLEED, right: -BLEED, bottom: -BLEED, left: -BLEED }
});
