import { weakMapMemoize } from "@reduxjs/toolkit";

// Remembered, so that a record stays the same object, and its row is not drawn again, when another one is edited.
const applyEdit = weakMapMemoize((edit, record) => {
  if (edit.action === "remove") return null;
  return { ...(record ?? edit.base), updatedAt: edit.updatedAt, ...edit.changes, ...edit.guesses };
});

// What each edited record is after these edits: a Map from its id to the record, or to null once removed.
export function layEdits(edits, findRecord) {
  const edited = new Map();
  for (const edit of edits) {
    edited.set(edit.id, applyEdit(edit, edited.has(edit.id) ? edited.get(edit.id) : findRecord(edit.id)));
  }
  return edited;
}
