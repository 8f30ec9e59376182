import { writeInOrganization } from "../../repository/orgWrite.js";
import { findOutcome, insertOutcome } from "../../repository/records/editKeyRepository.js";
import { ApiError, invalid } from "../errors.js";

// A "write" is one transaction under the organization's lock: { trx, nextSeq, orgId, user, now, at }.
// `now` is the server's time and `at` is when the user made the edit, which is earlier if they were offline.

export function writeAsServer(context, orgId, work) {
  return writeInOrganization(context.db, orgId, (trx, nextSeq) => {
    const now = context.now().toISOString();
    return work({ trx, nextSeq, orgId, user: null, now, at: now });
  });
}

export function writeAsUser(context, user, work) {
  return writeAsServer(context, user.orgId, (write) => work({ ...write, user }));
}

class RepeatedWrite extends Error {}

function answerWith({ subject, result, refusal }, askedSubject) {
  if (subject !== askedSubject) throw invalid({ editKey: "This Idempotency-Key was used for a different edit" });
  if (refusal) throw ApiError.fromData(refusal);
  return result;
}

/**
 * As `writeAsUser`, but a write whose key this user has sent before changes nothing: it gets the first one's result
 * or refusal. `subject` names what is being written. The result is stored, so it must hold nothing private.
 */
export async function writeOnce(context, user, { editKey, subject }, work) {
  if (!editKey) return writeAsUser(context, user, work);

  const remember = (db, outcome) =>
    insertOutcome(db, { userId: user.id, key: editKey, outcome: { subject, ...outcome }, createdAt: context.now() });

  try {
    return await writeAsUser(context, user, async (write) => {
      const result = await work(write);
      // Repeats are rare, so the key is checked by storing it, and a repeat is rolled back.
      if (!(await remember(write.trx, { result }))) throw new RepeatedWrite();
      return result;
    });
  } catch (error) {
    // The user is told that a refused edit was not saved, so a late copy of it must not be applied after all.
    if (error instanceof ApiError) await remember(context.db, { refusal: error.toData() });
    else if (!(error instanceof RepeatedWrite)) throw error;

    return answerWith(await findOutcome(context.db, user.id, editKey), subject);
  }
}
