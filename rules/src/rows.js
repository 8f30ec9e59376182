export function sumOf(rows, field) {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

// A Map from each value of the field to its rows, in their order.
export function groupRows(rows, field) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[field])) groups.set(row[field], []);
    groups.get(row[field]).push(row);
  }
  return groups;
}
