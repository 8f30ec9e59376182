import { EDITABLE_COLLECTIONS } from "@fieldpace/rules/collections";
import { deletedRecordDto } from "../../dto/deletedRecordDto.js";
import { readDeleted } from "../../repository/history/deletedRepository.js";
import { presentPage } from "../records/pages.js";
import { purgeCutoff } from "../records/restoreWindow.js";
import { ownerIdsFor } from "../records/scope.js";

export async function listDeletedRecords({ db, now }, user, { collection, ownerId, scope, ...page }) {
  const filter = {
    orgId: user.orgId,
    ownerIds: await ownerIdsFor(db, user, { ownerId, scope }),
    // Asked for everything, a user also gets the tasks that they gave to colleagues, which they may restore.
    taskCreatorId: ownerId || scope ? null : user.id,
    since: purgeCutoff(now())
  };
  const deleted = await readDeleted(db, collection ? [collection] : EDITABLE_COLLECTIONS, filter, page);
  return presentPage(deleted, (entry) => deletedRecordDto(user, entry));
}
