import { timeBefore } from "@fieldpace/rules/times";
import { offline, tapping } from "../steps.js";

const LONG_TITLE =
  "Prepare the annual review for the Wróbelak-Dalcourt family trust, with the rollover forms and both illustrations signed";

async function addOverdueTask(app) {
  const { id } = await app.api("POST", "/tasks", {
    title: LONG_TITLE,
    notes: "Both trustees will be there. Ask about the second property before quoting.",
    dueAt: timeBefore(new Date(), { days: 40 }),
    durationMin: 60
  });
  await app.sync();
  await app.tap("Tasks");
  return id;
}

async function startSwipe({ page }, title) {
  const { y } = await page.getByText(title).last().boundingBox();
  await page.mouse.move(70, y);
  await page.mouse.down();
  await page.mouse.move(200, y, { steps: 8 });
}

async function openNotSaved(app) {
  const id = await addOverdueTask(app);
  // The task is deleted while its edit is on the way.
  await app.page.route(`**/tasks/${id}`, async (route) => {
    if (route.request().method() === "PATCH") await app.api("DELETE", `/tasks/${id}`);
    await route.continue();
  });
  await tapping(LONG_TITLE, "Edit", "Tomorrow")(app);
  await app.type("Notes", "They moved the meeting to their accountant's office.");
  await app.tap("Save task");
  await app.tap("Review");
}

const openNewTask = tapping("Add", "New task");

export default [
  { name: "list", as: "agent", show: tapping("Tasks") },
  { name: "empty", as: "newcomer", show: tapping("Tasks") },
  { name: "done", as: "agent", show: tapping("Tasks", "Status: Open", "Done") },
  { name: "recount", as: "agent", show: tapping("Tasks", "Status: Open", "Done", /calls logged/) },
  { name: "everyone", as: "agent", show: tapping("Tasks", "Everyone") },
  {
    name: "colleague-detail",
    as: "agent",
    show: tapping("Tasks", "Everyone", /^(Ben Sorensen|Owen Gallagher|Theo Lindgren)/)
  },
  { name: "person", as: "manager", show: tapping("Tasks", "Person…") },
  { name: "quick-menu", as: "agent", show: tapping("Add") },
  {
    name: "offline",
    as: "agent",
    async show(app) {
      await app.goOffline();
      await openNewTask(app);
      await app.type("Title", "Call back about the term quote");
      await app.tap("Save task");
      await app.tap("Tasks");
    }
  },
  {
    name: "failing",
    as: "agent",
    async show(app) {
      await app.failRequests("/tasks");
      await app.tap("Tasks");
      await app.tap("Everyone");
      await app.see("Try again");
    }
  },
  {
    name: "editor",
    as: "agent",
    async show(app) {
      await openNewTask(app);
      await app.type("Title", "Fact-find for the group plan");
      await app.tap("Meeting");
      await app.tap("Tomorrow");
    }
  },
  { name: "editor-errors", as: "agent", show: tapping("Add", "New task", "Save task") },
  { name: "editor-date", as: "agent", show: tapping("Add", "New task", /^Date: /) },
  { name: "editor-goal", as: "agent", show: tapping("Add", "New task", "Goal: None") },
  { name: "editor-prospect", as: "agent", show: tapping("Add", "New task", "Prospect: None") },
  {
    name: "discard",
    as: "newcomer",
    async show(app) {
      await tapping("Add task", "Meeting")(app);
      await app.type("Title", "Fact-find for the group plan");
      await app.goBack();
      await app.see("Keep editing");
    }
  },
  { name: "next-task", as: "agent", show: offline(tapping("Complete Walk through the group plan")) },
  { name: "behind-a-figure", as: "manager", show: tapping("Reports", "Previous period", "Meeting") },
  {
    name: "detail",
    as: "newcomer",
    async show(app) {
      await addOverdueTask(app);
      await app.tap(LONG_TITLE);
    }
  },
  {
    name: "swipe",
    as: "agent",
    async show(app) {
      await app.tap("Tasks");
      await startSwipe(app, "Send rollover forms");
    }
  },
  {
    name: "undo",
    as: "newcomer",
    async show(app) {
      await addOverdueTask(app);
      await startSwipe(app, LONG_TITLE);
      await app.page.mouse.up();
      await app.see("No open tasks");
    }
  },
  { name: "not-saved", as: "newcomer", show: openNotSaved },
  {
    name: "not-saved-dismiss",
    as: "newcomer",
    async show(app) {
      await openNotSaved(app);
      await app.tap("Dismiss");
    }
  },
  {
    name: "agents-tallies",
    as: "manager",
    show: tapping("Tasks", "Person…", "Priya Raman", "Status: Open", "Done", /calls logged/)
  },
  {
    name: "recovery",
    as: "agent",
    async show(app) {
      await app.page.route("**/tasks?*", async (route) =>
        route.fulfill({ response: await route.fetch(), json: { items: [null] } })
      );
      await tapping("Tasks", "Everyone")(app);
      await app.see("Start again");
      // React logs the error that this scene is here to cause.
      app.consoleErrors.length = 0;
    }
  },
  {
    name: "move",
    as: "newcomer",
    async show(app) {
      await addOverdueTask(app);
      await app.tap(`Move overdue ${LONG_TITLE}`);
    }
  }
];
