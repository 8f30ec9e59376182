import { winProductionId } from "@fieldpace/rules/pipeline/win";
import { prospectSearchText } from "@fieldpace/rules/search";
import { TASK_DEFAULTS } from "@fieldpace/rules/validation/task";
import { openDiary } from "./diary.js";

// One agent's records, and the ways to add to them as the app would.
export function openBook({ random, timeline, organization, types, stages }, { user, manager, ...habits }) {
  const rows = { goals: [], series: [], prospects: [], moves: [], sales: [], tasks: [] };
  const ownership = { orgId: organization.id, ownerId: user.id };

  function record(at, fields) {
    return { id: random.id(), ...ownership, createdBy: user.id, createdAt: at, updatedAt: at, ...fields };
  }

  function addTask({ kind, created, due, done, ...fields }) {
    const task = record(created.at, { ...TASK_DEFAULTS, ...fields });
    task.activityTypeId = types[kind]?.id ?? null;
    task.dueAt = due?.at ?? null;
    if (done) Object.assign(task, { status: "done", completedAt: done.at, completedOn: done.day, updatedAt: done.at });
    rows.tasks.push(task);
  }

  function addTally(kind, moment, fields) {
    addTask({ kind, title: types[kind].name, isTally: true, created: moment, done: moment, ...fields });
  }

  function moveProspect(prospect, stageName, { at }) {
    const move = { pipelineItemId: prospect.id, fromStageId: prospect.stageId, toStageId: stages[stageName].id, at };
    rows.moves.push({ id: random.id(), ...ownership, byUserId: user.id, holderId: user.id, ...move });
    Object.assign(prospect, { stageId: move.toStageId, updatedAt: at });
  }

  function addProspect(moment, fields) {
    const prospect = record(moment.at, { ...fields, stageId: null, searchText: prospectSearchText(fields) });
    rows.prospects.push(prospect);
    moveProspect(prospect, "New", moment);
    return prospect;
  }

  function addSale({ day, at }, fields) {
    rows.sales.push(record(at, { pipelineItemId: null, date: day, ...fields }));
  }

  function addWinSale({ id, productType }, moment, amount) {
    addSale(moment, { id: winProductionId(id), pipelineItemId: id, productType, amount });
  }

  return {
    user,
    manager,
    ...habits,
    rows,
    record,
    ...openDiary({ random, timeline }, habits),
    addTask,
    addTally,
    addProspect,
    moveProspect,
    addSale,
    addWinSale
  };
}
