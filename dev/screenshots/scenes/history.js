import { timeBefore } from "@fieldpace/rules/times";
import { inSettings } from "../steps.js";

const LONG_NAME =
  "The Wróbelak-Dalcourt Family Trust and Associated Veterinary Practices of the Greater Lakeside District";

const hoursAgo = (hours) => timeBefore(new Date(), { hours });
const openDeleted = inSettings("Recently deleted");
const openHandover = inSettings("Your agents", /Ben Sorensen/, "Hand over open work");

async function openEventfulTask(app) {
  const { id } = await app.api("POST", "/tasks", { title: "Send forms", updatedAt: hoursAgo(72) });
  const edit = (hours, changes) => app.api("PATCH", `/tasks/${id}`, { ...changes, updatedAt: hoursAgo(hours) });
  await edit(2, { title: "Send the signed rollover forms" });
  // This one's title loses, so its answer is a 409.
  await Promise.allSettled([edit(26, { title: "Post the forms", notes: "Both trustees must sign page four." })]);
  await edit(0, { dueAt: hoursAgo(-3), durationMin: 60 });
  await app.sync();
  await app.tap("Tasks");
  await app.tap("Send the signed rollover forms");
}

async function addAndDelete(app, path, fields) {
  const { id } = await app.api("POST", path, fields);
  await app.api("DELETE", `${path}/${id}`);
}

export default [
  {
    name: "record",
    as: "newcomer",
    async show(app) {
      await openEventfulTask(app);
      await app.tap("History");
      await app.see("Not kept: a later change won");
    }
  },
  {
    name: "record-offline",
    as: "newcomer",
    async show(app) {
      await openEventfulTask(app);
      await app.goOffline();
      await app.tap("History");
      await app.see("Try again");
    }
  },
  {
    name: "deleted",
    as: "manager",
    async show(app) {
      const [{ ownerId, stageId }] = (await app.api("GET", "/pipeline-items?scope=team&limit=1")).items;
      await addAndDelete(app, "/production", { ownerId, amount: 100_000_000_000, date: hoursAgo(24).slice(0, 10) });
      await addAndDelete(app, "/pipeline-items", { ownerId, stageId, prospectName: LONG_NAME });
      await addAndDelete(app, "/tasks", { title: "Book the seminar room" });
      await openDeleted(app);
      await app.see("Book the seminar room");
    }
  },
  { name: "deleted-empty", as: "newcomer", show: openDeleted },
  { name: "handover", as: "manager", show: openHandover },
  {
    name: "handover-failing",
    as: "manager",
    async show(app) {
      await app.failRequests("/users");
      await openHandover(app);
      await app.see("Try again");
    }
  }
];
