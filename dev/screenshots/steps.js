import { newAccount } from "@fieldpace/backend/test/support/firm.js";

// A scene's `show` that taps each control in turn.
export function tapping(...names) {
  return async (app) => {
    for (const name of names) await app.tap(name);
  };
}

export function inSettings(...names) {
  return tapping("Settings", ...names);
}

export function offline(show) {
  return async (app) => {
    await app.goOffline();
    await show(app);
  };
}

export function failing(path, show) {
  return async (app) => {
    await app.failRequests(path);
    await show(app);
  };
}

// Invites someone to the signed-in admin's organization, and signs them up.
export async function addMember(app, { role = "agent", teamId, ...fields }) {
  const { code } = await app.api("POST", "/invites", { role, teamId });
  const account = newAccount({ ...fields, timeZone: app.user.timeZone, inviteCode: code });
  return (await app.api("POST", "/auth/signup", account)).user;
}
