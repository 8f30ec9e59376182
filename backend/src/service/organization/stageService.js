import { STAGE_KINDS } from "@fieldpace/rules/validation/organization";
import { findStages, hasHeldProspects, saveStage } from "../../repository/organization/listRepository.js";
import { invalid } from "../errors.js";
import { requireEntry, requirePlaceInList, requireSaved, rowsToRenumber, withEntryInPlace } from "./listRules.js";
import { writeAsAdmin } from "./permissions.js";

const NOUN = "stage";

function byKind(a, b) {
  return STAGE_KINDS.indexOf(a.kind) - STAGE_KINDS.indexOf(b.kind);
}

function requireEveryKind(stages, field) {
  const missingKind = STAGE_KINDS.find((kind) => !stages.some((stage) => stage.kind === kind && !stage.archived));
  if (missingKind) throw invalid({ [field]: `The pipeline needs at least one ${missingKind} stage` });
}

async function storeStage({ trx, nextSeq }, stages, stage) {
  requirePlaceInList(stages, stage, NOUN);
  const arranged = withEntryInPlace(stages, stage).sort(byKind);
  requireEveryKind(arranged, stage.archived ? "archived" : "kind");

  const rows = rowsToRenumber(arranged, stage);
  for (const row of rows) requireSaved(await saveStage(trx, { ...row, seq: nextSeq() }));
  return rows.find(({ id }) => id === stage.id);
}

export function listStages({ db }, user) {
  return findStages(db, user.orgId);
}

export function addStage(context, user, key, input) {
  return writeAsAdmin(context, user, key, async (write) => {
    const stages = await findStages(write.trx, user.orgId);
    const defaults = { kind: "open", order: stages.length, archived: false };
    const stage = { ...defaults, ...input, orgId: user.orgId };
    return stages.find(({ id }) => id === stage.id) ?? storeStage(write, stages, stage);
  });
}

export function editStage(context, user, key, id, changes) {
  return writeAsAdmin(context, user, key, async (write) => {
    const stages = await findStages(write.trx, user.orgId);
    const before = requireEntry(stages, id, NOUN);
    const stage = { ...before, ...changes };
    // Past wins and conversion are counted by kind.
    if (stage.kind !== before.kind && (await hasHeldProspects(write.trx, stage))) {
      throw invalid({ kind: "A stage that has held prospects keeps its kind. Archive it and add another." });
    }
    return storeStage(write, stages, stage);
  });
}
