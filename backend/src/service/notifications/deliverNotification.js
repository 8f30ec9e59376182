import { findRecipient } from "../../repository/notifications/recipientRepository.js";

// Throwing makes the job queue try again. After the last try the message is dropped.
export async function deliverNotification({ db, push, logger }, message, { isLastTry }) {
  const { id, userId, kind, title, body, recordId } = message;
  try {
    const recipient = await findRecipient(db, userId);
    if (!recipient.active || recipient.mutedNotifications.includes(kind)) return;
    await push.send(userId, title, body, { id, kind, recordId });
  } catch (error) {
    if (!isLastTry) throw error;
    logger.error({ err: error, userId, kind }, "Dropped a notification after its last try");
  }
}
