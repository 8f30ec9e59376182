import { isSamePhone } from "@fieldpace/rules/pipeline/contact";
import { followUpFacts, nextStepOf } from "@fieldpace/rules/pipeline/nextStep";
import { groupRows } from "@fieldpace/rules/rows";
import { createSelector } from "@reduxjs/toolkit";
import { selectToday } from "../clock/clockSlice";
import { selectStagesById } from "../records/organizationSelectors";
import { selectEditsOf, selectOwnRecords } from "../records/recordSelectors";
import { selectMyId } from "../session/sessionSlice";

const NONE = [];

const selectOwn = (collection) => (state) => selectOwnRecords(state, collection);

// Gives a function from a prospect's id to its records.
function indexByProspect(...lists) {
  const linked = lists.flatMap((records) => records.filter((record) => record.pipelineItemId));
  const index = groupRows(linked, "pipelineItemId");
  return (prospectId) => index.get(prospectId) ?? NONE;
}

// The server writes the stage history. These stand in for the moves that it has not heard of yet.
export const selectWaitingMoves = createSelector(
  [(state) => selectEditsOf(state, "pipelineItems"), selectMyId],
  (edits, myId) =>
    edits
      .filter((edit) => edit.changes.stageId)
      .map((edit) => ({
        id: edit.key,
        pipelineItemId: edit.id,
        fromStageId: edit.base.stageId ?? null,
        toStageId: edit.changes.stageId,
        byUserId: myId,
        at: edit.updatedAt
      }))
);

export const selectTasksOfProspect = createSelector([selectOwn("tasks")], indexByProspect);
const selectMovesOfProspect = createSelector([selectOwn("stageChanges"), selectWaitingMoves], indexByProspect);
const selectSalesOfProspect = createSelector([selectOwn("production")], indexByProspect);

// Gives a function from a prospect to { nextTask, lastContactOn, hasProduction }, so that only the rows in view are
// worked out. Someone else's prospect brings these facts with it from the server's list.
const selectFactsOf = createSelector(
  [selectTasksOfProspect, selectMovesOfProspect, selectSalesOfProspect, selectMyId],
  (tasksOf, movesOf, salesOf, myId) => (prospect) => {
    if (prospect.ownerId !== myId && prospect.lastContactOn) return prospect;
    return prospectFacts(prospect, {
      tasks: tasksOf(prospect.id),
      moves: movesOf(prospect.id),
      sales: salesOf(prospect.id)
    });
  }
);

export function hasProduction(prospect, sales) {
  return sales.length > 0 || Boolean(prospect.hasOthersProduction);
}

export function prospectFacts(prospect, { tasks, moves, sales }) {
  return { ...followUpFacts(prospect, tasks, moves), hasProduction: hasProduction(prospect, sales) };
}

// What a prospect needs: an open one's next step, { kind: "noProduction" } for a won one with no sale, or else null.
export function standingOf(stage, facts, today) {
  if (stage?.kind === "open") return nextStepOf(facts, today);
  return stage?.kind === "won" && !facts.hasProduction ? { kind: "noProduction" } : null;
}

export function selectStanding(state, prospect) {
  return standingOf(selectStagesById(state)[prospect.stageId], selectFactsOf(state)(prospect), selectToday(state));
}

// The tests behind the Pipeline tab's two filters. A quiet prospect may have no next step as well.
export const selectAttentionTests = createSelector(
  [selectFactsOf, selectTasksOfProspect, selectStagesById, selectToday],
  (factsOf, tasksOf, stagesById, today) => {
    const isOpen = (prospect) => stagesById[prospect.stageId]?.kind === "open";
    return {
      noNextStep: (prospect) => isOpen(prospect) && !tasksOf(prospect.id).some((task) => task.status === "open"),
      quiet: (prospect) => isOpen(prospect) && nextStepOf(factsOf(prospect), today).kind === "quiet"
    };
  }
);

// The most used come first.
export const selectProductTypes = createSelector(
  [selectOwn("pipelineItems"), selectOwn("production")],
  (prospects, sales) => {
    const uses = new Map();
    for (const { productType } of [...prospects, ...sales]) uses.set(productType, (uses.get(productType) ?? 0) + 1);
    uses.delete("");
    return [...uses.keys()].sort((first, second) => uses.get(second) - uses.get(first));
  }
);

// Another of the user's own prospects with this phone, or with this email.
export function selectProspectSharing(state, { phone, email }, exceptId) {
  const address = email?.trim().toLowerCase();
  const shares = (prospect) => (phone ? isSamePhone(phone, prospect.phone) : prospect.email === address);
  if (!phone && !address) return undefined;
  return selectOwnRecords(state, "pipelineItems").find((prospect) => prospect.id !== exceptId && shares(prospect));
}
