import { wantsKind } from "@fieldpace/rules/notifications";
import { timeBefore } from "@fieldpace/rules/times";
import { findUser } from "../../repository/accounts/userRepository.js";
import { unlockDeliveriesTakenBefore } from "../../repository/notifications/outboxRepository.js";

const ABANDONED_AFTER = { minutes: 1 };

// Throwing makes the job queue try again. After the last try the message is dropped.
export async function deliverNotification({ db, push, logger }, message, { isLastTry }) {
  const { id, userId, kind, title, body, recordId } = message;
  try {
    const recipient = await findUser(db, { id: userId });
    if (!recipient.active || !wantsKind(recipient, kind)) return;
    await push.send(userId, title, body, { id, kind, recordId });
  } catch (error) {
    if (!isLastTry) throw error;
    logger.error({ err: error, userId, kind }, "Dropped a notification after its last try");
  }
}

// The queue would keep a message for four hours for a server that was killed while sending it. If that server was
// only slow, the message is sent twice under one id, which a gateway must allow for anyway.
export function requeueAbandonedDeliveries({ db, now }) {
  return unlockDeliveriesTakenBefore(db, timeBefore(now(), ABANDONED_AFTER));
}
