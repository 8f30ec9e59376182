import { RECORD_FIELDS } from "../../dto/recordFields.js";
import { readPage } from "../records/paging.js";

const NEWEST_FIRST = { keys: [`"createdAt"`, "id"], direction: "desc" };

export async function insertNotification(trx, notification) {
  await trx("notifications").insert(notification).onConflict("id").ignore();
}

export function readInbox(db, ownerId, page) {
  return readPage(db("notifications").where({ ownerId }).select(RECORD_FIELDS.notifications), NEWEST_FIRST, page);
}

export function findUnreadIds(db, ownerId, ids) {
  return db("notifications").where({ ownerId, readAt: null }).whereIn("id", ids).pluck("id");
}

// `rows` are { id, seq }.
export async function saveAsRead(trx, rows, readAt) {
  await trx.raw(
    `update notifications set "readAt" = ?, seq = marked.seq
     from json_to_recordset(?) as marked(id uuid, seq bigint)
     where notifications.id = marked.id`,
    [readAt, JSON.stringify(rows)]
  );
}

export function findOrgIdsWithNotificationsBefore(db, time) {
  return db("notifications").where("createdAt", "<", time).distinct().pluck("orgId");
}

export function deleteNotificationsBefore(trx, orgId, time) {
  return trx("notifications").where({ orgId }).where("createdAt", "<", time).delete(["id", "ownerId"]);
}
