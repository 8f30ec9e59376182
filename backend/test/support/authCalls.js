import { newAccount } from "./firm.js";

// The calls that a phone makes before it has an access token, and one that shows whether a token works.
export function authCalls(api) {
  const post = (path, body, headers) => api.request("POST", path, { body, headers });
  return {
    signUp: (fields) => post("/auth/signup", newAccount(fields)),
    signIn: ({ email, password }, headers) => post("/auth/login", { email, password }, headers),
    refresh: (refreshToken) => post("/auth/refresh", { refreshToken }),
    signOut: (refreshToken) => post("/auth/logout", { refreshToken }),
    redeem: (body) => post("/auth/reset-password", body),
    readMe: (token) => api.request("GET", "/me", { token })
  };
}
