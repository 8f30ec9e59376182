import ChartFrame from "./ChartFrame";
import LinePlot from "./LinePlot";

// `values` stand at positions 0, 1, 2 ... of `positionCount`, and `labels` ([{ position, text }]) under theirs.
// The `guide` ({ value, label }) is a dashed line that rises from zero to its value.
export default function LineChart({ values, positionCount, labels, guide, ...frameProps }) {
  const highest = Math.max(guide.value, ...values);
  const lastPosition = Math.max(1, positionCount - 1);
  const placedLabels = labels.map(({ position, text }) => ({ across: position / lastPosition, text }));

  return (
    <ChartFrame highest={highest} labels={placedLabels} mark={guide} {...frameProps}>
      <LinePlot values={values} lastPosition={lastPosition} highest={highest} guideEnd={guide.value} />
    </ChartFrame>
  );
}
