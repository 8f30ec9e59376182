import { createHash, randomUUID } from "node:crypto";
import { actsFor } from "@fieldpace/rules/access";
import { canNameProspects } from "@fieldpace/rules/importMapping";
import { findUsers } from "../../repository/accounts/userRepository.js";
import { findStages } from "../../repository/organization/listRepository.js";
import { findOrganization } from "../../repository/organization/organizationRepository.js";
import { insertImport } from "../../repository/transfer/importRepository.js";
import { ApiError, forbidden, invalid } from "../errors.js";
import { insertImportedProspects } from "../pipeline/importProspects.js";
import { writeOnce } from "../records/writes.js";
import { inBatches } from "./batches.js";
import { findDuplicates } from "./duplicates.js";
import { readApart } from "./readApart.js";

const PREVIEW_ROWS = 200;

// `ownerIds` are the people to whom this user may give a prospect.
async function readFirm(db, user) {
  const { currency } = await findOrganization(db, user.orgId);
  const users = await findUsers(db, { orgId: user.orgId });
  return {
    currency,
    stages: await findStages(db, user.orgId),
    users,
    ownerIds: users.filter(({ id, active }) => active && actsFor(user, id)).map(({ id }) => id)
  };
}

function completeChoices(given, user, { stages, ownerIds }) {
  const firstOpenStage = stages.find((stage) => stage.kind === "open" && !stage.archived);
  const choices = { stageId: firstOpenStage.id, ownerId: user.id, ...given };

  const isOurStage = (id) => stages.some((stage) => stage.id === id);
  if (![choices.stageId, ...Object.values(choices.stages)].every(isOurStage)) {
    throw invalid({ stages: "Choose one of your organization's stages" });
  }
  if (![choices.ownerId, ...Object.values(choices.owners)].every((id) => ownerIds.includes(id))) {
    throw forbidden("The owner must be you or an active user whom you oversee");
  }
  return choices;
}

async function readFile(db, user, file) {
  const firm = await readFirm(db, user);
  const choices = completeChoices(file.choices, user, firm);
  return { firm, choices, reading: await readApart({ bytes: file.bytes, choices, firm }) };
}

// What importing would do now: the prospects to save, every problem in the order of the rows, and the counts.
async function planImport(db, reading, { keepDuplicates }) {
  const duplicates = await findDuplicates(db, reading);
  const duplicateRows = new Set(duplicates.map(({ row }) => row));
  const prospects = reading.prospects.filter(({ row }) => keepDuplicates || !duplicateRows.has(row));
  const skipped = reading.problems.filter(({ kind }) => kind === "skipped");

  return {
    prospects,
    problems: [...duplicates, ...reading.problems].sort((one, other) => one.row - other.row),
    counts: { imported: prospects.length, duplicates: duplicates.length, skipped: skipped.length }
  };
}

// The file is read before the lock is taken, so an admin may have changed what the reading relied on.
async function requireSameFirm(write, firm, prospects) {
  const { currency, ownerIds } = await readFirm(write.trx, write.user);
  if (currency !== firm.currency || prospects.some(({ fields }) => !ownerIds.includes(fields.ownerId))) {
    throw new ApiError(409, "conflict", "The currency or an owner changed while the file was read. Try again.");
  }
}

export async function previewImport({ db }, user, file) {
  const { choices, reading } = await readFile(db, user, file);
  const { prospects, problems, counts } = await planImport(db, reading, choices);
  const { layout, columns, mapping, stages, owners } = reading;
  const rows = prospects.slice(0, PREVIEW_ROWS).map(({ row, fields }) => ({ row, ...fields }));
  const { stageId, ownerId } = choices;
  return { layout, columns, mapping, stageId, ownerId, stages, owners, rows, problems, counts };
}

export async function importProspects(context, user, editKey, file) {
  const { firm, choices, reading } = await readFile(context.db, user, file);
  if (!canNameProspects(reading.mapping)) throw invalid({ mapping: reading.problems[0].message });

  const fingerprint = createHash("sha256").update(file.bytes).update(JSON.stringify(choices)).digest("hex");

  return writeOnce(context, user, { editKey, subject: `import ${fingerprint}` }, async (write) => {
    await requireSameFirm(write, firm, reading.prospects);
    // Under the lock, so that of two copies sent together the second finds the first one's prospects.
    const { prospects, counts } = await planImport(write.trx, reading, choices);

    const id = randomUUID();
    for (const batch of inBatches(prospects)) {
      const rows = batch.map(({ fields }) => ({ ...fields, importId: id }));
      await insertImportedProspects(write, rows, firm.stages);
    }
    const { fileName } = choices;
    await insertImport(write.trx, {
      id,
      orgId: user.orgId,
      userId: user.id,
      fileName,
      ...counts,
      createdAt: write.now
    });
    return { id, ...counts };
  });
}
