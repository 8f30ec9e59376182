import { randomUUID } from "node:crypto";
import { findUser } from "../../repository/accounts/userRepository.js";
import { saveDevice } from "../../repository/notifications/deviceRepository.js";
import { insertNotification } from "../../repository/notifications/notificationRepository.js";
import { writeAsServer } from "../records/writes.js";

// The production PushGateway. It needs no vendor: a message goes into the user's inbox, which their phones sync.
export function createInboxGateway({ db, now }) {
  return {
    async registerDevice(userId, token, platform) {
      await saveDevice(db, { userId, pushToken: token, platform });
    },

    async send(userId, title, body, { id = randomUUID(), kind = null, recordId = null } = {}) {
      const { orgId } = await findUser(db, { id: userId });
      const notification = { id, orgId, ownerId: userId, kind, title, body, recordId };
      await writeAsServer({ db, now }, orgId, (write) =>
        insertNotification(write.trx, { ...notification, createdAt: write.now, seq: write.nextSeq() })
      );
    }
  };
}
