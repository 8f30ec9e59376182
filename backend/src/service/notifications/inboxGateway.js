import { randomUUID } from "node:crypto";
import { saveDevice } from "../../repository/notifications/deviceRepository.js";
import { insertNotification } from "../../repository/notifications/notificationRepository.js";
import { findRecipient } from "../../repository/notifications/recipientRepository.js";
import { writeInOrganization } from "../../repository/orgWrite.js";

// The production PushGateway. It needs no vendor: a message goes into the user's inbox, which their phones sync.
export function createInboxGateway({ db, now }) {
  return {
    async registerDevice(userId, token, platform) {
      await saveDevice(db, { userId, pushToken: token, platform });
    },

    async send(userId, title, body, { id = randomUUID(), kind = null, recordId = null } = {}) {
      const { orgId } = await findRecipient(db, userId);
      const notification = { id, orgId, ownerId: userId, kind, title, body, recordId };
      await writeInOrganization(db, orgId, (trx, nextSeq) =>
        insertNotification(trx, { ...notification, createdAt: now(), seq: nextSeq() })
      );
    }
  };
}
