import { DAYS_IN_INBOX } from "@fieldpace/rules/notifications";
import { timeBefore } from "@fieldpace/rules/times";
import { recordDto } from "../../dto/recordFields.js";
import {
  deleteNotificationsBefore,
  findOrgIdsWithNotificationsBefore,
  findUnreadIds,
  readInbox,
  saveAsRead
} from "../../repository/notifications/notificationRepository.js";
import { deleteExpiredOccasions } from "../../repository/notifications/outboxRepository.js";
import { upsertRemovals } from "../../repository/records/removalRepository.js";
import { presentPage } from "../records/pages.js";
import { writeAsServer, writeAsUser } from "../records/writes.js";

export async function listInbox({ db }, user, page) {
  return presentPage(await readInbox(db, user.id, page), (row) => recordDto("notifications", row));
}

// An id that is not in the user's inbox is passed over, since the message may have been trimmed meanwhile.
export function markAsRead(context, user, ids) {
  return writeAsUser(context, user, async ({ trx, nextSeq, now }) => {
    const rows = (await findUnreadIds(trx, user.id, ids)).map((id) => ({ id, seq: nextSeq() }));
    await saveAsRead(trx, rows, now);
  });
}

async function trimBefore({ trx, nextSeq, orgId }, time) {
  const trimmed = await deleteNotificationsBefore(trx, orgId, time);
  const removals = trimmed.map(({ id, ownerId }) => ({
    collection: "notifications",
    recordId: id,
    userId: ownerId,
    seq: nextSeq()
  }));
  await upsertRemovals(trx, removals);
}

export async function trimInboxes(context) {
  const { db, now } = context;
  const oldestKept = timeBefore(now(), { days: DAYS_IN_INBOX });
  for (const orgId of await findOrgIdsWithNotificationsBefore(db, oldestKept)) {
    await writeAsServer(context, orgId, (write) => trimBefore(write, oldestKept));
  }
  await deleteExpiredOccasions(db, now());
}
