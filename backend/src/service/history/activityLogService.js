import { actsFor, canEditTask, taskAccess } from "@fieldpace/rules/access";
import { EDITABLE_COLLECTIONS } from "@fieldpace/rules/collections";
import { exportEntryDto, logEntryDto } from "../../dto/logEntryDto.js";
import { readExportLog, readRecordLog } from "../../repository/history/activityLogRepository.js";
import { findRow } from "../../repository/records/recordRepository.js";
import { forbidden, notFound } from "../errors.js";
import { presentPage } from "../records/pages.js";
import { isGoneForGood } from "../records/restoreWindow.js";
import { idsActedFor } from "../records/scope.js";

function canReadLog(user, collection, record) {
  return collection === "tasks" ? canEditTask(user, record) : actsFor(user, record.ownerId);
}

// Phones choose ids, so one id may name a record in each collection. Only the log of the one that matched is read.
async function findLoggedRecord({ db, now }, user, collections, id) {
  for (const collection of collections) {
    const record = await findRow(db, collection, user.orgId, id);
    if (!record || isGoneForGood(record, now())) continue;
    if (canReadLog(user, collection, record)) return { collection, record };
    if (collection === "tasks" && taskAccess(user, record) === "colleague") {
      throw forbidden("Only this task's owner, its creator or the owner's manager can read its history");
    }
  }
  throw notFound("This record does not exist, or is no longer yours to see");
}

// A record's edits, newest first. Without a record, the exports made by the user and by those whom they oversee.
export async function listActivityLog(context, user, { recordId, collection: askedCollection, ...page }) {
  if (!recordId) return presentPage(await readExportLog(context.db, idsActedFor(user), page), exportEntryDto);

  const collections = askedCollection ? [askedCollection] : EDITABLE_COLLECTIONS;
  const { collection, record } = await findLoggedRecord(context, user, collections, recordId);
  const entries = await readRecordLog(context.db, { orgId: user.orgId, collection, recordId }, page);
  return presentPage(entries, (entry) => logEntryDto(user, entry, record));
}
