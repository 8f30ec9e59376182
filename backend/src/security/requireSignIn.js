import { identify } from "../service/accounts/tokenService.js";
import { unauthenticated } from "../service/errors.js";

export default function requireSignIn(context) {
  return async (req, res, next) => {
    const [, accessToken] = /^Bearer (\S+)$/i.exec(req.get("Authorization") ?? "") ?? [];
    if (!accessToken) throw unauthenticated();
    req.user = await identify(context, accessToken);
    next();
  };
}
