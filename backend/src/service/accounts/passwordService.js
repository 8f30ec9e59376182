import { deleteResetCodes } from "../../repository/accounts/resetCodeRepository.js";
import { deleteOtherSignIns } from "../../repository/accounts/signInRepository.js";
import { findCredentials, lockUser, updateUser } from "../../repository/accounts/userRepository.js";
import { FailedAttempt, limitAttempts } from "../../security/attemptLimits.js";
import { hashPassword, isRightPassword } from "../../security/passwords.js";
import { rememberKey, writeAccountOnce } from "./repeatedWrites.js";
import { openSignIn } from "./tokenService.js";

function wrongCredentials() {
  return new FailedAttempt(401, "wrongCredentials", "Wrong email or password");
}

// Not a 401, which would tell the phone that its token has expired.
function wrongCurrentPassword() {
  return FailedAttempt.inFields(400, "invalid", { currentPassword: "That is not your current password" });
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

export async function replacePassword(trx, userId, passwordHash, keptSignInId = null) {
  await updateUser(trx, userId, { passwordHash });
  await deleteOtherSignIns(trx, userId, keptSignInId);
  await deleteResetCodes(trx, { userId });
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
