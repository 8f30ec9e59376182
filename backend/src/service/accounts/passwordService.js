import { randomUUID } from "node:crypto";
import { RESET_CODE_MINUTES } from "@fieldpace/rules/codes";
import * as resetCodes from "../../repository/accounts/resetCodeRepository.js";
import { deleteOtherSignIns } from "../../repository/accounts/signInRepository.js";
import { findCredentials, findUser, lockUser, updateUser } from "../../repository/accounts/userRepository.js";
import { FailedAttempt, limitAttempts } from "../../security/attemptLimits.js";
import { hashPassword, isRightPassword } from "../../security/passwords.js";
import { codeFromSeed, digest, makeCode } from "../../security/secrets.js";
import { forbidden, notFound } from "../errors.js";
import { writeAsAdmin } from "../organization/permissions.js";
import { minutesAfter } from "./lifetimes.js";
import { rememberKey, writeAccountOnce } from "./repeatedWrites.js";
import { openSignIn } from "./tokenService.js";

function wrongCredentials() {
  return new FailedAttempt(401, "wrongCredentials", "Wrong email or password");
}

// Not a 401, which would tell the phone that its token has expired.
function wrongCurrentPassword() {
  return FailedAttempt.inFields(400, "invalid", { currentPassword: "That is not your current password" });
}

function resetCodeExpired() {
  return FailedAttempt.inFields(410, "resetCodeExpired", { code: "This code has expired, or is not for this email" });
}

// Runs `work(trx, user)` for whoever knows this password, and throws `refusal()` at anyone else.
async function withPassword(context, { address, email, password, refusal }, work) {
  const credentials = await limitAttempts(context, { address, email, guessed: "password" }, async () => {
    const found = await findCredentials(context.db, { email });
    if (!(await isRightPassword(context.settings, password, found?.passwordHash))) throw refusal();
    return found;
  });
  return context.db.transaction(async (trx) => {
    // The password may have been changed while bcrypt was comparing it.
    const user = await lockUser(trx, credentials);
    if (!user) throw refusal();
    return work(trx, user);
  });
}

async function replacePassword(trx, userId, passwordHash, keptSignInId = null) {
  await updateUser(trx, userId, { passwordHash });
  await deleteOtherSignIns(trx, userId, keptSignInId);
  await resetCodes.deleteResetCodes(trx, { userId });
}

export function signInWithPassword(context, address, { email, password }) {
  const attempt = { address, email, password, refusal: wrongCredentials };
  return withPassword(context, attempt, (trx, user) => openSignIn(context, trx, user));
}

export function changePassword(context, user, address, key, { currentPassword, newPassword }) {
  const attempt = { address, email: user.email, password: currentPassword, refusal: wrongCurrentPassword };
  const write = () =>
    withPassword(context, attempt, async (trx) => {
      await replacePassword(trx, user.id, await hashPassword(context.settings, newPassword), user.signInId);
      await rememberKey(context, trx, user, key);
    });
  return writeAccountOnce(context, user.email, key, { write, answerAgain: () => {} });
}

async function redeemResetCode(context, address, key, { email, code, password }) {
  const resetCode = await limitAttempts(context, { address, email, guessed: "code" }, async () => {
    const found = await resetCodes.findUnexpiredResetCode(context.db, { email, hash: digest(code) }, context.now());
    if (!found) throw resetCodeExpired();
    return found;
  });
  const passwordHash = await hashPassword(context.settings, password);

  return context.db.transaction(async (trx) => {
    const user = await lockUser(trx, { id: resetCode.userId });
    const wasUnspent = (await resetCodes.deleteResetCodes(trx, resetCode)) > 0;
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

  const expiresAt = minutesAfter(time, RESET_CODE_MINUTES).toISOString();
  await resetCodes.replaceResetCode(db, { userId: holder.id, hash: digest(code), issuedBy, expiresAt });
  return expiresAt;
}

export async function issueResetCodeAsAdmin(context, user, key, id) {
  const { seed, expiresAt } = await writeAsAdmin(context, user, key, async (trx) => {
    const seed = randomUUID();
    const issue = { code: codeFromSeed(context.settings, seed), issuedBy: user.id };
    return { seed, expiresAt: await storeResetCode(trx, context.now(), { id, orgId: user.orgId }, issue) };
  });
  return { code: codeFromSeed(context.settings, seed), expiresAt };
}

export async function issueResetCodeAsOperator({ db, now }, email) {
  const code = makeCode();
  return { code, expiresAt: await storeResetCode(db, now(), { email }, { code, issuedBy: null }) };
}
