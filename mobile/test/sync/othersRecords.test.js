import { listWithEdits, selectAnsweredRecord, selectEditsSince } from "../../src/store/server/answerSelectors";
import { answerKey, selectAnswer } from "../../src/store/server/answersSlice";
import { loadAnswer, loadNextPage } from "../../src/store/server/serverThunks";
import { selectIsOffline } from "../../src/store/sync/connectionSlice";
import { changeTaskStatus } from "../../src/store/tasks/taskThunks";
import { unreachable } from "../fakes/network";
import { create, newFirm } from "../support/newFirm";
import { openStore } from "../support/storePhone";
import { storedText } from "./syncHelpers";

let firm;
let phone;
let task;

beforeEach(async () => {
  firm = await newFirm();
  task = await create(firm.agent, "/tasks", { title: "Review", notes: "Private matter" });
  phone = await openStore(firm.manager);
  await phone.dispatch(loadAnswer("/tasks"));
});

function listedTasks(params) {
  return phone.select(selectAnswer, answerKey("/tasks", params)).data.items;
}

test("the last list of an agent's tasks is readable after a start with no signal", async () => {
  phone.goOffline();
  await phone.restart();
  await phone.dispatch(loadAnswer("/tasks"));

  expect(listedTasks()).toMatchObject([{ notes: "Private matter" }]);
});

test("a list that is loaded again is as long as it was scrolled", async () => {
  await create(firm.agent, "/tasks", { title: "Second" });
  await phone.dispatch(loadAnswer("/tasks", { limit: 1 }));
  await phone.dispatch(loadNextPage("/tasks", { limit: 1 }));
  await phone.dispatch(loadAnswer("/tasks", { limit: 1 }));

  expect(listedTasks({ limit: 1 })).toHaveLength(2);
});

test.each([
  ["the manager is demoted", () => firm.admin.patch(`/users/${firm.manager.id}`, { role: "agent" })],
  ["the agent leaves the team", () => firm.admin.patch(`/users/${firm.agent.id}`, { teamId: null })],
  ["the task goes to someone outside the team", () => firm.admin.patch(`/tasks/${task.id}`, { ownerId: firm.admin.id })]
])("the manager's phone forgets an agent's notes when %s", async (when, change) => {
  await change();
  await phone.synced();

  expect(storedText(phone)).not.toContain("Private matter");
});

test("one route that fails does not put the phone offline", async () => {
  phone.device.network.intercept((request, send) =>
    request.url === "/tasks" ? Promise.reject(unreachable(request)) : send()
  );
  await phone.dispatch(loadAnswer("/tasks"));

  expect(phone.select(selectIsOffline)).toBe(false);
});

test("a next page does not bring back the old version of a task that was edited since the first", async () => {
  const params = { limit: 1 };
  await create(firm.agent, "/tasks", { title: "Second" });
  await phone.dispatch(loadAnswer("/tasks", params));
  await phone.dispatch(changeTaskStatus(listedTasks(params)[0], "done"));
  await phone.synced();
  await phone.dispatch(loadNextPage("/tasks", params));

  const { data, revision } = phone.select(selectAnswer, answerKey("/tasks", params));
  const shown = listWithEdits(data.items, phone.select(selectEditsSince, "tasks", revision), "tasks", params);
  expect(shown.map(({ status }) => status).sort()).toEqual(["done", "open"]);
});

test("of two stored copies of a task, the one that was fetched last is shown", async () => {
  await phone.dispatch(loadAnswer(`/tasks/${task.id}`));
  await firm.agent.patch(`/tasks/${task.id}`, { title: "Annual review" });
  await phone.dispatch(loadAnswer("/tasks"));
  phone.goOffline();
  await phone.restart();
  await phone.dispatch(loadAnswer("/tasks"));
  await phone.dispatch(loadAnswer(`/tasks/${task.id}`));

  expect(phone.select(selectAnsweredRecord, "tasks", task.id).title).toBe("Annual review");
});

test("a task that a manager completes counts on the day that it is for its owner", async () => {
  await firm.agent.patch("/me", { timeZone: "Pacific/Auckland" });
  await phone.dispatch(changeTaskStatus(task, "done"));
  await phone.synced();

  expect((await firm.agent.get(`/tasks/${task.id}`)).body.completedOn).toBe("2027-01-08");
});
