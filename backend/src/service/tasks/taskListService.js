import { taskDto } from "../../dto/taskDto.js";
import { readTasks } from "../../repository/tasks/taskRepository.js";
import { presentPage } from "../records/pages.js";
import { idsActedFor, ownerIdsFor } from "../records/scope.js";

const PRIVATE_FILTERS = ["completedFrom", "completedTo", "goalId", "pipelineItemId", "activityTypeId", "outcome"];

// Matching or sorting a colleague's task by a field that is hidden from the reader would give that field away.
function usesPrivateField(filter) {
  return filter.order === "completed" || PRIVATE_FILTERS.some((name) => filter[name]);
}

export async function listTasks({ db }, user, filter) {
  const ownerIds = filter.scope || usesPrivateField(filter) ? await ownerIdsFor(db, user, filter) : null;
  const page = await readTasks(db, { reader: user, actedForIds: idsActedFor(user), ownerIds }, filter);
  return presentPage(page, (row) => taskDto(user, row));
}
