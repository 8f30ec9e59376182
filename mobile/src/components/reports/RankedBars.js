import BarRow from "../rows/BarRow";

// Bars measured against the longest. A row is BarRow's props, with an `id` and the `size` that its bar stands for.
export default function RankedBars({ rows }) {
  const largest = Math.max(1, ...rows.map((row) => row.size));

  return rows.map(({ id, size, ...row }) => <BarRow key={id} percent={(size * 100) / largest} {...row} />);
}
