import { winProductionId } from "@fieldpace/rules/pipeline/win";
import { create } from "./newFirm";
import { THIS_WEEK, TODAY } from "./times";

// Records that a test makes on the server directly, with no phone.

export function addDoneTask(person, type, day, fields) {
  const completion = { status: "done", completedAt: `${day}T14:00:00.000Z` };
  return create(person, "/tasks", { title: type.name, activityTypeId: type.id, ...completion, ...fields });
}

export function addActivityGoal(person, fields) {
  return create(person, "/goals", {
    title: "Weekly work",
    metric: "activityCount",
    target: 10,
    ...THIS_WEEK,
    ...fields
  });
}

// This week's goal of ten calls for the firm's agent, unless `fields` say otherwise.
export function addCallsGoal(firm, fields, creator = firm.agent) {
  const calls = { title: "Calls", ownerId: firm.agent.id, activityTypeId: firm.types.Call.id };
  return addActivityGoal(creator, { ...calls, ...fields });
}

export async function addCalls({ agent, types }, count, day) {
  for (let made = 0; made < count; made += 1) await addDoneTask(agent, types.Call, day, { isTally: true });
}

// The agent's prospect, Harbor Dental unless the fields say otherwise.
export function addProspect(firm, fields) {
  return create(firm.agent, "/pipeline-items", {
    prospectName: "Harbor Dental",
    phone: "(303) 555-0142",
    productType: "Group plan",
    expectedValue: 250000,
    stageId: firm.stages.Proposal.id,
    ...fields
  });
}

export async function addWonProspect(firm) {
  const prospect = await addProspect(firm, { stageId: firm.stages.Won.id });
  const win = { id: winProductionId(prospect.id), pipelineItemId: prospect.id, amount: 250000, date: TODAY };
  await create(firm.agent, "/production", win);
  return prospect;
}
