// The list routes' filters and orders, for records that the phone holds itself.

const sameField = (name) => (value) => (record) => record[name] === value;

const FILTERS = {
  ownerId: sameField("ownerId"),
  ownerIds: (ids) => (record) => ids.includes(record.ownerId),
  status: sameField("status"),
  goalId: sameField("goalId"),
  pipelineItemId: sameField("pipelineItemId"),
  activityTypeId: sameField("activityTypeId"),
  outcome: sameField("outcome"),
  isTally: sameField("isTally"),
  stageId: sameField("stageId"),
  productType: sameField("productType"),
  undated: (isUndated) => (task) => (task.dueAt === null) === isUndated,
  dueFrom: (time) => (task) => task.dueAt !== null && task.dueAt >= time,
  dueBefore: (time) => (task) => task.dueAt !== null && task.dueAt < time,
  completedFrom: (day) => (task) => task.completedOn !== null && task.completedOn >= day,
  completedTo: (day) => (task) => task.completedOn !== null && task.completedOn <= day,
  archived: (isArchived) => (goal) => (goal.status === "archived") === isArchived,
  endsFrom: (day) => (goal) => goal.endDate >= day,
  endsBefore: (day) => (goal) => goal.endDate < day,
  startsBy: (day) => (goal) => goal.startDate <= day,
  startsAfter: (day) => (goal) => goal.startDate > day,
  from: (day) => (sale) => sale.date >= day,
  to: (day) => (sale) => sale.date <= day
};

// Records without the field come last, and ties keep a steady order.
function byField(name, direction) {
  return (first, second) => {
    if (first[name] === second[name]) return first.id < second.id ? -direction : direction;
    if (!first[name] || !second[name]) return first[name] ? -1 : 1;
    return first[name] < second[name] ? -direction : direction;
  };
}

const TASK_ORDERS = {
  due: byField("dueAt", 1),
  dueLatest: byField("dueAt", -1),
  completed: byField("completedAt", -1)
};
const ORDERS = {
  goals: byField("endDate", -1),
  production: byField("date", -1),
  stageChanges: byField("at", -1),
  notifications: byField("createdAt", -1)
};

function conditionsOf(filter) {
  const isCondition = ([name, value]) => value !== undefined && value !== null && name !== "order" && name !== "limit";
  return Object.entries(filter).filter(isCondition);
}

// False when the filter holds something, such as a search, that only the server can decide.
export function canFilterOnPhone(filter) {
  return conditionsOf(filter).every(([name]) => name in FILTERS);
}

export function filterRecords(records, filter) {
  const known = conditionsOf(filter).filter(([name]) => name in FILTERS);
  return known.reduce((matching, [name, value]) => matching.filter(FILTERS[name](value)), records);
}

// Prospects keep the order that they came in: the Pipeline tab groups them by stage.
export function sortRecords(records, collection, filter) {
  const compare = collection === "tasks" ? TASK_ORDERS[filter.order ?? "due"] : ORDERS[collection];
  return compare ? [...records].sort(compare) : records;
}
