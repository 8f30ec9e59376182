import { readPage } from "../records/paging.js";
import { insertRows } from "../records/recordRepository.js";

const NEWEST_FIRST = { keys: ["id"], direction: "desc" };

export function insertLogEntries(db, entries) {
  return insertRows(db, "activity_log", entries);
}

export function readRecordLog(db, { orgId, collection, recordId }, page) {
  return readPage(db("activity_log").select("*").where({ orgId, collection, recordId }), NEWEST_FIRST, page);
}

export function readExportLog(db, userIds, page) {
  return readPage(db("activity_log").select("*").whereNull("recordId").whereIn("userId", userIds), NEWEST_FIRST, page);
}
