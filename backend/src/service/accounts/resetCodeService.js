import { randomUUID } from "node:crypto";
import { RESET_CODE_MINUTES } from "@fieldpace/rules/codes";
import { timeAfter } from "@fieldpace/rules/times";
import {
  deleteResetCodes,
  findUnexpiredResetCode,
  replaceResetCode
} from "../../repository/accounts/resetCodeRepository.js";
import { findUser, lockUser } from "../../repository/accounts/userRepository.js";
import { FailedAttempt, limitAttempts } from "../../security/attemptLimits.js";
import { hashPassword } from "../../security/passwords.js";
import { codeFromSeed, digest, makeCode } from "../../security/secrets.js";
import { forbidden, notFound } from "../errors.js";
import { writeAsAdmin } from "../organization/permissions.js";
import { replacePassword, signInWithPassword } from "./passwordService.js";
import { rememberKey, writeAccountOnce } from "./repeatedWrites.js";
import { openSignIn } from "./tokenService.js";

function resetCodeExpired() {
  return FailedAttempt.inFields(410, "resetCodeExpired", { code: "This code has expired, or is not for this email" });
}

async function redeemResetCode(context, address, key, { email, code, password }) {
  const resetCode = await limitAttempts(context, { address, email, guessed: "code" }, async () => {
    const found = await findUnexpiredResetCode(context.db, { email, hash: digest(code) }, context.now());
    if (!found) throw resetCodeExpired();
    return found;
  });
  const passwordHash = await hashPassword(context.settings, password);

  return context.db.transaction(async (trx) => {
    const user = await lockUser(trx, { id: resetCode.userId });
    const wasUnspent = (await deleteResetCodes(trx, resetCode)) > 0;
    if (!wasUnspent) throw resetCodeExpired();
    await replacePassword(trx, user.id, passwordHash);
    await rememberKey(context, trx, user, key);
    return openSignIn(context, trx, user);
  });
}

export function signInWithResetCode(context, address, key, input) {
  return writeAccountOnce(context, input.email, key, {
    write: () => redeemResetCode(context, address, key, input),
    answerAgain: () => signInWithPassword(context, address, input)
  });
}

// Gives the time at which the code expires.
async function storeResetCode(db, time, where, { code, issuedBy }) {
  const holder = await findUser(db, where);
  if (!holder) throw notFound("There is no such user");
  if (!holder.active) throw forbidden(`${holder.name} is deactivated. Reactivate them first.`);

  const expiresAt = timeAfter(time, { minutes: RESET_CODE_MINUTES });
  await replaceResetCode(db, { userId: holder.id, hash: digest(code), issuedBy, expiresAt });
  return expiresAt;
}

export async function issueResetCodeAsAdmin(context, user, key, id) {
  const { seed, expiresAt } = await writeAsAdmin(context, user, key, async ({ trx, now }) => {
    const seed = randomUUID();
    const issue = { code: codeFromSeed(context.settings, seed), issuedBy: user.id };
    return { seed, expiresAt: await storeResetCode(trx, now, { id, orgId: user.orgId }, issue) };
  });
  return { code: codeFromSeed(context.settings, seed), expiresAt };
}

export async function issueResetCodeAsOperator({ db, now }, email) {
  const code = makeCode();
  return { code, expiresAt: await storeResetCode(db, now(), { email }, { code, issuedBy: null }) };
}
