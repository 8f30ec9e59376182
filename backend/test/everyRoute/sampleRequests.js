import { randomUUID } from "node:crypto";
import { THIS_WEEK } from "../support/clock.js";
import { bodyOf, newAccount } from "../support/firm.js";
import { sendRequest } from "../support/sendRequest.js";
import { ADD_RECORD, addDeletedRecord, PRIVATE_WORD, PROSPECTS_FILE } from "./scene.js";

const newGoal = () => ({ title: "Calls", metric: "activityCount", target: 10, ...THIS_WEEK });
const newProspect = ({ stages }) => ({ prospectName: "Harbor", stageId: stages.New.id });
const plain = () => ({});
const newEntry = () => ({ body: { name: randomUUID() } });
const fileForOwner = ({ owner }) => ({ query: { ownerId: owner.id }, body: PROSPECTS_FILE });

function recordRequests(path, name, newFields, changes) {
  return {
    [`GET ${path}`]: plain,
    [`GET ${path}/:id`]: (scene) => ({ id: scene[name].id }),
    [`POST ${path}`]: (scene) => ({ body: { ...newFields(scene), ownerId: scene.owner.id } }),
    [`PATCH ${path}/:id`]: (scene) => ({ id: scene[name].id, body: changes }),
    [`DELETE ${path}/:id`]: async (scene) => ({ id: (await ADD_RECORD[path](scene)).id }),
    [`POST ${path}/:id/restore`]: async (scene) => ({ id: (await addDeletedRecord(scene, path)).id })
  };
}

// The /auth routes go by their body alone, so each request is for an account of its own, outside the firm.
function withStranger(bodyFor) {
  return async (scene) => ({ body: await bodyFor(await scene.addStranger(), scene) });
}

// For each route, what makes a valid request: (scene, caller) => { id, query, body }. `id` is the path's parameter.
export const SAMPLE_REQUESTS = {
  "GET /health": plain,
  "POST /auth/signup": () => ({ body: newAccount({ organizationName: "New Advisors", currency: "USD" }) }),
  "POST /auth/login": withStranger(({ email, password }) => ({ email, password })),
  "POST /auth/reset-password": withStranger(async ({ id, email }, { outsider }) => {
    const { code } = await bodyOf(outsider.post(`/users/${id}/reset-code`));
    return { email, code, password: randomUUID() };
  }),
  "POST /auth/refresh": withStranger(({ refreshToken }) => ({ refreshToken })),
  "POST /auth/logout": withStranger(({ refreshToken }) => ({ refreshToken })),

  "GET /me": plain,
  "PATCH /me": () => ({ body: { workdays: [1, 2, 3] } }),
  "POST /me/password": (scene, { password }) => ({ body: { currentPassword: password, newPassword: password } }),
  "GET /sync": plain,
  "POST /devices": () => ({ body: { pushToken: randomUUID(), platform: "ios" } }),
  "DELETE /devices/:pushToken": () => ({ id: randomUUID() }),
  "GET /notifications": plain,
  "POST /notifications/read": () => ({ body: { ids: [randomUUID()] } }),

  ...recordRequests("/tasks", "task", () => ({ title: "Send forms" }), { status: "done" }),
  ...recordRequests("/goals", "goal", newGoal, { target: 5 }),
  ...recordRequests("/pipeline-items", "prospect", newProspect, { company: "Harbor Dental" }),
  ...recordRequests("/production", "sale", () => ({ amount: 250000, date: "2027-01-05" }), { date: "2027-01-06" }),
  "GET /stage-changes": plain,
  "GET /activity-log": ({ task }) => ({ query: { recordId: task.id } }),
  "GET /deleted-records": plain,
  "GET /users/:id/day-totals": ({ owner }) => ({ id: owner.id }),

  "GET /reports": ({ owner }) => ({ query: { scope: `user:${owner.id}`, from: "2027-01-01", to: "2027-01-31" } }),
  "GET /team-overview": ({ team }) => ({ query: { scope: `team:${team.id}` } }),
  "GET /users/:id/one-on-one": ({ owner }) => ({ id: owner.id }),
  "GET /users/:id/handover": ({ owner }) => ({ id: owner.id }),
  // A teammate leaves, since the owner must keep their records for the other requests.
  "POST /users/:id/handover": async ({ addUser, team, owner }) => {
    const leaver = await addUser({ teamId: team.id });
    await bodyOf(leaver.post("/tasks", { title: "Unfinished", notes: PRIVATE_WORD }));
    return { id: leaver.id, body: { newOwnerId: owner.id, goals: "move" } };
  },

  "POST /imports/preview": fileForOwner,
  "POST /imports": fileForOwner,
  "GET /imports": plain,
  "DELETE /imports/:id": ({ pastImport }) => ({ id: pastImport.id }),
  "GET /exports/:name": () => ({ id: "tasks" }),

  "GET /organization": plain,
  "PATCH /organization": newEntry,
  "GET /users": plain,
  "PATCH /users/:id": ({ owner }) => ({ id: owner.id, body: { role: "agent" } }),
  "POST /users/:id/reset-code": ({ owner }) => ({ id: owner.id }),
  "GET /teams": plain,
  "POST /teams": newEntry,
  "PATCH /teams/:id": ({ team }) => ({ id: team.id, ...newEntry() }),
  "GET /activity-types": plain,
  "POST /activity-types": newEntry,
  "PATCH /activity-types/:id": ({ types }) => ({ id: types.Call.id, ...newEntry() }),
  "GET /stages": plain,
  "POST /stages": newEntry,
  "PATCH /stages/:id": ({ stages }) => ({ id: stages.Proposal.id, ...newEntry() }),
  "GET /invites": plain,
  "POST /invites": ({ team }) => ({ body: { role: "agent", teamId: team.id } }),
  "DELETE /invites/:inviteCode": async ({ admin, team }) => ({
    id: (await bodyOf(admin.post("/invites", { role: "agent", teamId: team.id }))).code
  })
};

// Gives the answer, with all of it as `text` too.
export async function sendTo(url, route, caller, { id, query, body, headers }) {
  const [method, pattern] = route.split(" ");
  const path = `${pattern.replace(/:\w+/, () => encodeURIComponent(id))}?${new URLSearchParams(query)}`;
  const answer = await sendRequest(url, method, path, { body, headers, token: caller.accessToken });
  const bodyText = Buffer.isBuffer(answer.body) ? answer.body.toString() : JSON.stringify(answer.body);
  return { ...answer, text: `${JSON.stringify(answer.headers)}\n${bodyText}` };
}
