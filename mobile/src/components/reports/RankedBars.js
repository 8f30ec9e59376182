import FigureBar from "./FigureBar";

// Bars measured against the longest. A row is FigureBar's props, with an `id` and the `size` that its bar stands for.
export default function RankedBars({ rows }) {
  const largest = Math.max(1, ...rows.map((row) => row.size));

  return rows.map(({ id, size, ...row }) => <FigureBar key={id} percent={(size * 100) / largest} {...row} />);
}
