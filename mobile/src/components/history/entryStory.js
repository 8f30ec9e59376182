import { RECORD_NOUNS } from "../../utils/recordLabel";
import { shownFields } from "./fieldText";

const ACTION_VERBS = { create: "created", import: "imported", delete: "deleted", restore: "restored" };
const STATUS_VERBS = { done: "completed", open: "reopened", cancelled: "cancelled", archived: "archived" };
const FIELD_VERBS = {
  ownerId: "reassigned",
  stageId: "moved",
  title: "renamed",
  prospectName: "renamed",
  dueAt: "rescheduled"
};

function sideOf(changes, side) {
  return Object.fromEntries(Object.entries(changes).map(([field, change]) => [field, change[side]]));
}

function verbOf({ action, applied, changes }, fields) {
  if (!applied) return `tried to ${action}`;
  if (action in ACTION_VERBS) return ACTION_VERBS[action];
  if (action === "handover" && changes.ownerId) return "handed over";
  if (changes.status) return STATUS_VERBS[changes.status.to] ?? "edited";
  return (fields.length === 1 && FIELD_VERBS[fields[0]]) || "edited";
}

// An entry of the activity log as a reader would tell it: "renamed this task", and the fields that show how.
export function storyOf(entry) {
  const values = sideOf(entry.changes, "to");
  const oldValues = sideOf(entry.changes, "from");
  const fields = shownFields(values).filter((field) => values[field] !== oldValues[field]);
  const lostFields = shownFields(entry.lost);

  return {
    deed: `${verbOf(entry, fields)} this ${RECORD_NOUNS[entry.collection]}`,
    fields,
    values,
    oldValues,
    lostFields,
    // The edit changed nothing, or nothing that this reader may see.
    isEmpty: entry.action === "edit" && fields.length + lostFields.length === 0
  };
}
