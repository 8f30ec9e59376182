import { winProductionId } from "@fieldpace/rules/pipeline/win";
import { newFirm } from "../support/fileApi.js";
import { bodyOf } from "../support/firm.js";

export const TODAY = "2027-01-28";
export const MONDAY = "2027-01-25T15:00:00.000Z";
export const TUESDAY = "2027-01-26T15:00:00.000Z";
export const WEDNESDAY = "2027-01-27T15:00:00.000Z";

export function winOf(prospect, fields) {
  return { id: winProductionId(prospect.id), pipelineItemId: prospect.id, amount: 250000, date: TODAY, ...fields };
}

// A firm whose agent does the work, unless another person is given.
export async function newPipelineFirm(options) {
  const firm = await newFirm({ ...options, time: `${TODAY}T15:00:00.000Z` });
  const { agent, stages } = firm;

  return {
    ...firm,
    addProspect: (fields, person = agent) =>
      bodyOf(person.post("/pipeline-items", { prospectName: "Harbor Dental", stageId: stages.New.id, ...fields })),
    change: (prospect, changes, person = agent) => bodyOf(person.patch(`/pipeline-items/${prospect.id}`, changes)),
    addSale: (fields, person = agent) => bodyOf(person.post("/production", { amount: 1000, date: TODAY, ...fields })),
    addTask: (prospect, fields, person = agent) =>
      bodyOf(person.post("/tasks", { title: "Call", pipelineItemId: prospect.id, ...fields }))
  };
}
