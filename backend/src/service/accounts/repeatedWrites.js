import { findOutcomeByEmail, insertOutcome } from "../../repository/records/editKeyRepository.js";

// Signing up and setting a password spend what lets them through: a free email, a code or the old password. Sent
// again after a lost answer they would be refused, so their keys are remembered.

export async function rememberKey({ now }, trx, user, { editKey, subject }) {
  if (editKey) await insertOutcome(trx, { userId: user.id, key: editKey, outcome: { subject }, createdAt: now() });
}

// Runs `write`, which calls `rememberKey` in its transaction. If that has gone through before, runs `answerAgain`.
export async function writeAccountOnce({ db }, email, { editKey, subject }, { write, answerAgain }) {
  if (!editKey) return write();

  const hasGoneThrough = async () => (await findOutcomeByEmail(db, email, editKey))?.subject === subject;
  if (await hasGoneThrough()) return answerAgain();
  try {
    return await write();
  } catch (error) {
    // Of two copies that arrive together, the second is refused for what the first has just spent.
    if (await hasGoneThrough()) return answerAgain();
    throw error;
  }
}
