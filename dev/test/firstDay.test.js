import assert from "node:assert/strict";
import { test } from "node:test";
import { newAccount } from "@fieldpace/backend/test/support/firm.js";
import { withStage } from "../screenshots/stage.js";
import { tapping } from "../screenshots/steps.js";

// A screen reader is given an invite code one character at a time.
const SPELLED_OUT_CODE = /^(\w ){7}\w$/;

async function fillInAccount(app, name) {
  const { email, password } = newAccount();
  await app.type("Your name", name);
  await app.type("Email", email);
  await app.type("Password", password);
}

async function createOrganization(app) {
  await tapping("Create or join an organization", "New organization")(app);
  await app.type("Organization name", "Newby Advisors");
  await fillInAccount(app, "Pat Newby");
  await app.tap("Create organization");
  await app.see("Create your first goal");
}

async function makeInviteCode(app) {
  await tapping("Invite your agents", "New invite code", "Create code")(app);
  const code = await app.page.getByLabel(SPELLED_OUT_CODE).textContent();
  await app.tap("Done");
  await app.goBack();
  return code;
}

async function join(app, code) {
  await app.tap("Create or join an organization");
  await app.type("Invite code", code);
  await fillInAccount(app, "Kit Ferrow");
  await app.tap("Join organization");
  await app.see("Create your first goal");
}

async function setAgentsGoal(app) {
  await app.sync();
  await tapping("1 agent, no goals running", "Set them a goal")(app);
  await app.type("Target", "50");
  await app.tap("Save goal");
  await app.see(/^[01] of 1 on pace$/);
}

async function makeTwoCalls(app) {
  await app.sync();
  await app.see("0 / 50");
  await tapping("+1 Call", "Pipeline", "Add a prospect")(app);
  await app.type("Name", "Harbor Dental");
  await app.type("Phone", "(312) 555-0142");
  await app.type("Expected value", "2500");
  await tapping("Save prospect", "Call Harbor Dental", "Booked a meeting", "Book meeting")(app);
}

async function winProspect(app) {
  await tapping("Harbor Dental", "Stage: New", "Won")(app);
  await app.see("Won! Record the sale?");
  await app.tap("Record production");
  await app.goBack();
  await app.tap("Reports");
  await app.see("$2,500.00");
}

async function reviewAgent(app) {
  await app.sync();
  await app.tap("Kit Ferrow");
  await app.see("2 / 50");
  await app.tap("Reports");
  await app.see("$2,500.00");
  await tapping("One-on-one", "Add a commitment")(app);
  await app.type("Commitment", "Ask for two referrals");
  await app.tap("Save commitment");
  await app.see("Agreed for next time");
  await app.settle();
}

async function readCommitment(app) {
  await app.sync();
  await app.tap("Tasks");
  await app.see("Ask for two referrals");
}

test("a new firm gets from sign-up to its first sale and one-on-one with no console error", async () => {
  await withStage({}, (withApp) =>
    withApp({}, (admin) =>
      withApp({}, async (agent) => {
        await createOrganization(admin);
        await join(agent, await makeInviteCode(admin));
        await setAgentsGoal(admin);
        await makeTwoCalls(agent);
        await winProspect(agent);
        await reviewAgent(admin);
        await readCommitment(agent);

        assert.deepEqual([...admin.consoleErrors, ...agent.consoleErrors], []);
      })
    )
  );
});
