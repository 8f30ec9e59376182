import { deviceWithAccess } from "../alerts/alertHelpers";
import { eventually } from "../support/eventually";
import { newFirm } from "../support/newFirm";
import { openStore } from "../support/phones";
import { openTeam } from "../team/teamHelpers";

test("check 9, manager oversight: a task added from Team is owned by the agent, who is notified", async () => {
  const { manager, agent } = await newFirm();
  const agentsPhone = await openStore(agent, deviceWithAccess());

  const phone = await openTeam(manager, "Ana Agent", "Add a task");
  await phone.type("Title", "Book the dental seminar");
  await phone.tap("Save task");
  await phone.synced();

  expect((await agent.get("/tasks")).body.items).toMatchObject([
    { title: "Book the dental seminar", ownerId: agent.id }
  ]);
  await eventually(async () => {
    await agentsPhone.synced();
    expect(agentsPhone.device.notifications.shown).toMatchObject([
      { title: "Max Manager assigned you a task", body: "Book the dental seminar" }
    ]);
  });
});
