import { randomUUID } from "node:crypto";
import * as signIns from "../../repository/accounts/signInRepository.js";
import { findUser } from "../../repository/accounts/userRepository.js";
import { findOrganization } from "../../repository/organization/organizationRepository.js";
import { readSignInId, signAccessToken } from "../../security/accessTokens.js";
import { digest, makeRefreshToken } from "../../security/secrets.js";
import { ApiError, unauthenticated } from "../errors.js";
import { daysAfter, minutesAfter } from "./lifetimes.js";

const REFRESH_TOKEN_DAYS = 60;
// A request that a bad connection held up can arrive after its token was replaced. Later than this, it is a copy.
const LATE_ARRIVAL_MINUTES = 5;

function requireActive(user) {
  if (!user.active) throw new ApiError(403, "deactivated", "This account has been deactivated. Ask your admin.");
}

async function issueTokens(context, trx, signIn, parentHash = null) {
  const refreshToken = makeRefreshToken();
  await signIns.insertRefreshToken(trx, {
    hash: digest(refreshToken),
    signInId: signIn.id,
    parentHash,
    expiresAt: daysAfter(context.now(), REFRESH_TOKEN_DAYS)
  });
  return { accessToken: signAccessToken(context, signIn), refreshToken };
}

export async function openSignIn(context, trx, user) {
  requireActive(user);
  const signIn = { id: randomUUID(), userId: user.id, createdAt: context.now() };
  await signIns.deleteExpiredSignIns(trx, user.id, signIn.createdAt);
  await signIns.insertSignIn(trx, signIn);
  const tokens = await issueTokens(context, trx, signIn);
  return { ...tokens, user, organization: await findOrganization(trx, user.orgId) };
}

export async function identify(context, accessToken) {
  const viewer = await signIns.findViewer(context.db, readSignInId(context, accessToken));
  if (!viewer) throw unauthenticated();
  requireActive(viewer);
  return viewer;
}

async function exchangeToken(context, trx, hash) {
  const time = context.now();
  const signIn = await signIns.lockSignInOfToken(trx, hash);
  const token = await signIns.findUnexpiredToken(trx, hash, time);
  if (!token) return null;
  requireActive(await findUser(trx, { id: signIn.userId }));

  if (token.replacedAt) {
    if (time > minutesAfter(token.replacedAt, LATE_ARRIVAL_MINUTES)) await signIns.deleteSignInOfToken(trx, hash);
    return null;
  }

  // This token stays good until a successor is used, because the answer that carries the successor may be lost.
  await signIns.markOtherTokensReplaced(trx, token, time);
  await signIns.deleteExpiredTokens(trx, signIn.id, time);
  return issueTokens(context, trx, signIn, hash);
}

export async function rotateTokens(context, refreshToken) {
  const tokens = await context.db.transaction((trx) => exchangeToken(context, trx, digest(refreshToken)));
  // Thrown after the commit, so that ending a sign-in is not rolled back.
  if (!tokens) throw new ApiError(401, "signInEnded", "Your sign-in has ended. Sign in again.");
  return tokens;
}

export async function closeSignIn({ db }, refreshToken) {
  await signIns.deleteSignInOfToken(db, digest(refreshToken));
}
