export function importDto(row) {
  const { id, userId, fileName, imported, duplicates, skipped, remaining, edited, createdAt, undoneAt } = row;
  return { id, userId, fileName, imported, duplicates, skipped, remaining, edited, createdAt, undoneAt };
}
