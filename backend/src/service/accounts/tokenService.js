import { randomUUID } from "node:crypto";
import { timeAfter } from "@fieldpace/rules/times";
import {
  deleteExpiredSignIns,
  deleteExpiredTokens,
  deleteSignInOfToken,
  findUnexpiredToken,
  findViewer,
  insertRefreshToken,
  insertSignIn,
  lockSignInOfToken,
  markOtherTokensReplaced
} from "../../repository/accounts/signInRepository.js";
import { findUser } from "../../repository/accounts/userRepository.js";
import { findOrganization } from "../../repository/organization/organizationRepository.js";
import { readSignInId, signAccessToken } from "../../security/accessTokens.js";
import { digest, makeRefreshToken } from "../../security/secrets.js";
import { ApiError, unauthenticated } from "../errors.js";

const REFRESH_TOKEN_DAYS = 60;
// A request that a bad connection held up can arrive after its token was replaced. Later than this, it is a copy.
const LATE_ARRIVAL_MINUTES = 5;

function requireActive(user) {
  if (!user.active) throw new ApiError(403, "deactivated", "This account has been deactivated. Ask your admin.");
}

async function issueTokens(context, trx, signIn, parentHash = null) {
  const refreshToken = makeRefreshToken();
  await insertRefreshToken(trx, {
    hash: digest(refreshToken),
    signInId: signIn.id,
    parentHash,
    expiresAt: timeAfter(context.now(), { days: REFRESH_TOKEN_DAYS })
  });
  return { accessToken: signAccessToken(context, signIn), refreshToken };
}

export async function openSignIn(context, trx, user) {
  requireActive(user);
  const signIn = { id: randomUUID(), userId: user.id, createdAt: context.now() };
  await deleteExpiredSignIns(trx, user.id, signIn.createdAt);
  await insertSignIn(trx, signIn);
  const tokens = await issueTokens(context, trx, signIn);
  return { ...tokens, user, organization: await findOrganization(trx, user.orgId) };
}

export async function identify(context, accessToken) {
  const viewer = await findViewer(context.db, readSignInId(context, accessToken));
  if (!viewer) throw unauthenticated();
  requireActive(viewer);
  return viewer;
}

async function exchangeToken(context, trx, hash) {
  const time = context.now().toISOString();
  const signIn = await lockSignInOfToken(trx, hash);
  const token = await findUnexpiredToken(trx, hash, time);
  if (!token) return null;
  requireActive(await findUser(trx, { id: signIn.userId }));

  if (token.replacedAt) {
    if (time > timeAfter(token.replacedAt, { minutes: LATE_ARRIVAL_MINUTES })) await deleteSignInOfToken(trx, hash);
    return null;
  }

  // This token stays good until a successor is used, because the answer that carries the successor may be lost.
  await markOtherTokensReplaced(trx, token, time);
  await deleteExpiredTokens(trx, signIn.id, time);
  return issueTokens(context, trx, signIn, hash);
}

export async function rotateTokens(context, refreshToken) {
  const tokens = await context.db.transaction((trx) => exchangeToken(context, trx, digest(refreshToken)));
  // Thrown after the commit, so that ending a sign-in is not rolled back.
  if (!tokens) throw new ApiError(401, "signInEnded", "Your sign-in has ended. Sign in again.");
  return tokens;
}

export async function closeSignIn({ db }, refreshToken) {
  await deleteSignInOfToken(db, digest(refreshToken));
}
