import { actsFor, PRIVATE_TASK_FIELDS } from "@fieldpace/rules/access";

function withoutFields(values, fields) {
  return Object.fromEntries(Object.entries(values).filter(([field]) => !fields.includes(field)));
}

// Being given a task does not open the notes that an earlier owner wrote and then erased.
function hiddenFields(viewer, entry, record) {
  if (entry.collection !== "tasks") return [];
  return actsFor(viewer, record.ownerId) && actsFor(viewer, entry.ownerId) ? [] : PRIVATE_TASK_FIELDS;
}

export function exportEntryDto({ id, collection, userId, action, at, changes }) {
  return { id, collection, userId, action, at, rows: changes.rows.to };
}

export function logEntryDto(viewer, entry, record) {
  const { id, collection, recordId, userId, action, applied, at, receivedAt } = entry;
  const hidden = hiddenFields(viewer, entry, record);
  const changes = withoutFields(entry.changes, hidden);
  const lost = withoutFields(entry.lost, hidden);
  return { id, collection, recordId, userId, action, applied, at, receivedAt, changes, lost };
}
