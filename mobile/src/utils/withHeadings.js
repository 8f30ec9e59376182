// Puts a line { id, heading } above each group of the sorted `rows` that share a heading.
export function withHeadings(rows, headingOf) {
  const headings = rows.map(headingOf);
  return rows.flatMap((row, index) => {
    const heading = headings[index];
    return heading === headings[index - 1] ? [row] : [{ id: heading, heading }, row];
  });
}
