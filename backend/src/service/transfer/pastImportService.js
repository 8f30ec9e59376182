import { actsFor } from "@fieldpace/rules/access";
import { importDto } from "../../dto/importDto.js";
import {
  findImport,
  findImportedIds,
  findProspectRows,
  markUndone,
  readImports
} from "../../repository/transfer/importRepository.js";
import { notFound } from "../errors.js";
import { presentPage } from "../records/pages.js";
import { deleteRecords } from "../records/saveRecords.js";
import { idsActedFor } from "../records/scope.js";
import { writeOnce } from "../records/writes.js";
import { inBatches } from "./batches.js";

// The imports of the user and of those whom they oversee, newest first.
export async function listImports({ db }, user, page) {
  return presentPage(await readImports(db, idsActedFor(user), page), importDto);
}

// Prospects that have since gone to someone whom the user does not oversee are not theirs to delete, and stay.
export async function undoImport(context, user, key, id) {
  await writeOnce(context, user, key, async (write) => {
    const past = await findImport(write.trx, id);
    if (!past || !actsFor(user, past.userId)) throw notFound("This import does not exist, or is not yours to see");
    // A second undo must not delete a prospect that was restored after the first.
    if (past.undoneAt) return;

    for (const ids of inBatches(await findImportedIds(write.trx, id, idsActedFor(user)))) {
      await deleteRecords(write, "pipelineItems", await findProspectRows(write.trx, ids));
    }
    await markUndone(write.trx, id, write.now);
  });
}
