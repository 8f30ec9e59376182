import { create } from "../support/newFirm";

export const THIS_WEEK = { startDate: "2027-01-04", endDate: "2027-01-10" };

// This week's goal of ten calls for the firm's agent, unless `fields` say otherwise.
export function callsGoal(firm, fields, creator = firm.agent) {
  const measure = { metric: "activityCount", activityTypeId: firm.types.Call.id, target: 10 };
  return create(creator, "/goals", { title: "Calls", ownerId: firm.agent.id, ...measure, ...THIS_WEEK, ...fields });
}

export async function makeCalls(firm, count, day) {
  const call = { title: "Call", activityTypeId: firm.types.Call.id, isTally: true, status: "done" };
  for (let made = 0; made < count; made++)
    await create(firm.agent, "/tasks", { ...call, completedAt: `${day}T14:00:00Z` });
}

// Oldest first.
export async function goalsOf(person) {
  const { body } = await person.get(`/goals?ownerId=${person.id}`);
  return body.items.reverse();
}
