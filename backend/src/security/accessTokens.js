import jwt from "jsonwebtoken";
import { ApiError, unauthenticated } from "../service/errors.js";

const ACCESS_TOKEN_MINUTES = 15;
const ALGORITHM = "HS256";

function inSeconds(date) {
  return Math.floor(date.getTime() / 1000);
}

export function signAccessToken({ settings, now }, signIn) {
  return jwt.sign({ sub: signIn.userId, sid: signIn.id, iat: inSeconds(now()) }, settings.tokenKey, {
    algorithm: ALGORITHM,
    expiresIn: ACCESS_TOKEN_MINUTES * 60
  });
}

export function readSignInId({ settings, now }, token) {
  try {
    return jwt.verify(token, settings.tokenKey, { algorithms: [ALGORITHM], clockTimestamp: inSeconds(now()) }).sid;
  } catch (error) {
    if (error instanceof jwt.TokenExpiredError) throw new ApiError(401, "tokenExpired", "The access token has expired");
    throw unauthenticated();
  }
}
