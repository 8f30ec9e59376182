import { canEditGoal } from "@fieldpace/rules/access";
import { recordDto } from "./recordFields.js";
import { taskDto } from "./taskDto.js";

export function deletedRecordDto(viewer, { collection, deletedBy, row }) {
  return {
    id: row.id,
    collection,
    deletedAt: row.deletedAt,
    deletedBy,
    canRestore: collection !== "goals" || canEditGoal(viewer, row),
    record: collection === "tasks" ? taskDto(viewer, row) : recordDto(collection, row)
  };
}
