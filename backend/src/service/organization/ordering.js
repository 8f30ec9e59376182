// The list with `entry` at the position that its `order` names.
export function withEntryInPlace(entries, entry) {
  return entries.filter((other) => other.id !== entry.id).toSpliced(entry.order, 0, entry);
}

// The rows to save once the list is numbered from 0: `entry`, and each one whose position has changed.
export function rowsToRenumber(entries, entry) {
  return entries.flatMap((row, order) => (row === entry || row.order !== order ? [{ ...row, order }] : []));
}
