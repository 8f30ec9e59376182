import { RECORD_FIELDS } from "../../dto/recordFields.js";
import { readPage } from "../records/paging.js";

// Undated tasks come last in both orders by due time.
const ORDERS = {
  due: { keys: [`coalesce("dueAt", 'infinity')`, "id"] },
  dueLatest: { keys: [`coalesce("dueAt", '-infinity')`, "id"], direction: "desc" },
  completed: { keys: [`"completedAt"`, "id"], direction: "desc" }
};

// Undated tasks tie on their due time. Leaving it out lets the index that skips the firm's tallies sort them.
function orderOf({ order, undated }) {
  return undated && order !== "completed" ? { ...ORDERS[order], keys: ["id"] } : ORDERS[order];
}

const EXACT_FILTERS = ["ownerId", "status", "goalId", "pipelineItemId", "activityTypeId", "outcome", "isTally"];

function filterByDueTime(query, { dueFrom, dueBefore, undated, order }) {
  // Comparing the order's own key lets one index both find and sort the rows.
  const [due] = ORDERS[order === "dueLatest" ? "dueLatest" : "due"].keys;
  if (dueFrom) query.whereRaw(`${due} >= ?`, [dueFrom]);
  if (dueBefore) query.whereRaw(`${due} < ?`, [dueBefore]);
  if (dueFrom || dueBefore || undated === false) query.whereRaw(`${due} > '-infinity' and ${due} < 'infinity'`);
  if (undated) query.whereNull("dueAt");
}

// `ownerIds` is optional. A tally is listed only if its owner is one of `actedForIds`, or the reader logged it.
export function readTasks(db, { reader, actedForIds, ownerIds }, filter) {
  const query = db("tasks")
    .select(RECORD_FIELDS.tasks)
    .where({ orgId: reader.orgId, deletedAt: null })
    .whereRaw(`(not "isTally" or "ownerId" = any(?) or "createdBy" = ?)`, [actedForIds, reader.id]);

  if (ownerIds) query.whereIn("ownerId", ownerIds);
  for (const field of EXACT_FILTERS) {
    if (filter[field] !== undefined) query.where(field, filter[field]);
  }
  filterByDueTime(query, filter);
  if (filter.completedFrom) query.where("completedOn", ">=", filter.completedFrom);
  if (filter.completedTo) query.where("completedOn", "<=", filter.completedTo);
  if (filter.completedFrom || filter.completedTo || filter.order === "completed") query.where({ status: "done" });

  return readPage(query, orderOf(filter), filter);
}
