import { DAYS_IN_INBOX } from "@fieldpace/rules/notifications";
import { recordDto } from "../../dto/recordFields.js";
import {
  deleteNotificationsBefore,
  findInboxPage,
  findOrgIdsWithNotificationsBefore,
  findUnreadIds,
  saveAsRead
} from "../../repository/notifications/notificationRepository.js";
import { deleteExpiredOccasions } from "../../repository/notifications/outboxRepository.js";
import { writeInOrganization } from "../../repository/orgWrite.js";
import { upsertRemovals } from "../../repository/records/removalRepository.js";
import { presentPage } from "../records/pages.js";

export async function listInbox({ db }, user, page) {
  return presentPage(await findInboxPage(db, user.id, page), (row) => recordDto("notifications", row));
}

// An id that is not in the user's inbox is passed over, since the message may have been trimmed meanwhile.
export function markAsRead({ db, now }, user, ids) {
  return writeInOrganization(db, user.orgId, async (trx, nextSeq) => {
    const rows = (await findUnreadIds(trx, user.id, ids)).map((id) => ({ id, seq: nextSeq() }));
    await saveAsRead(trx, rows, now());
  });
}

export async function trimInboxes({ db, now }) {
  const oldestKept = new Date(now());
  oldestKept.setUTCDate(oldestKept.getUTCDate() - DAYS_IN_INBOX);

  for (const orgId of await findOrgIdsWithNotificationsBefore(db, oldestKept)) {
    await writeInOrganization(db, orgId, async (trx, nextSeq) => {
      const trimmed = await deleteNotificationsBefore(trx, orgId, oldestKept);
      await upsertRemovals(
        trx,
        trimmed.map(({ id, ownerId }) => ({
          collection: "notifications",
          recordId: id,
          userId: ownerId,
          seq: nextSeq()
        }))
      );
    });
  }
  await deleteExpiredOccasions(db, now());
}
