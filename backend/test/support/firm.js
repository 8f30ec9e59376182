import { randomUUID } from "node:crypto";
import { sendRequest } from "./sendRequest.js";

// The body of an answer that a test's setup depends on.
export async function bodyOf(pendingAnswer) {
  const { status, body } = await pendingAnswer;
  if (status >= 300) throw new Error(`Expected success, but got ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function newAccount(fields) {
  const password = randomUUID();
  return { name: "Pat Newby", email: `${randomUUID()}@example.com`, password, timeZone: "America/New_York", ...fields };
}

async function signUpPerson(url, fields) {
  const account = newAccount(fields);
  const { user, accessToken, refreshToken } = await bodyOf(sendRequest(url, "POST", "/auth/signup", { body: account }));
  const person = { ...user, password: account.password, accessToken, refreshToken };

  // Signs in again when a test has moved the clock past the token's life.
  async function send(method, path, body, headers) {
    const sendOnce = () => sendRequest(url, method, path, { body, headers, token: person.accessToken });
    const answer = await sendOnce();
    if (answer.body?.code !== "tokenExpired") return answer;

    const signIn = await sendRequest(url, "POST", "/auth/login", { body: account });
    if (signIn.status !== 200) return signIn;
    person.accessToken = signIn.body.accessToken;
    return sendOnce();
  }

  return Object.assign(person, {
    get: (path, headers) => send("GET", path, undefined, headers),
    post: (path, body, headers) => send("POST", path, body, headers),
    patch: (path, body, headers) => send("PATCH", path, body, headers),
    delete: (path, body, headers) => send("DELETE", path, body, headers)
  });
}

async function listByName(person, path) {
  const { items } = await bodyOf(person.get(path));
  return Object.fromEntries(items.map((item) => [item.name, item]));
}

// An admin, and a manager whose one team holds the agent and the colleague. Made through the API, as users would.
export async function makeFirm(url, { currency = "USD", timeZone = "America/New_York" } = {}) {
  const admin = await signUpPerson(url, { name: "Ada Admin", organizationName: "Test Advisors", currency, timeZone });

  async function addUser({ role = "agent", teamId = null, ...fields } = {}) {
    const invite = await bodyOf(admin.post("/invites", { role, teamId }));
    return signUpPerson(url, { timeZone, ...fields, inviteCode: invite.code });
  }

  const { id: teamId } = await bodyOf(admin.post("/teams", { name: "North" }));
  const manager = await addUser({ name: "Max Manager", role: "manager" });
  return {
    organization: await bodyOf(admin.get("/organization")),
    team: await bodyOf(admin.patch(`/teams/${teamId}`, { managerIds: [manager.id] })),
    admin,
    manager,
    agent: await addUser({ name: "Ana Agent", teamId }),
    colleague: await addUser({ name: "Cole Colleague", teamId }),
    stages: await listByName(admin, "/stages"),
    types: await listByName(admin, "/activity-types"),
    addUser
  };
}
