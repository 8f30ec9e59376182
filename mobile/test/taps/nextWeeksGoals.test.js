import { goalsOf } from "../goals/goalHelpers";
import { newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";

async function setWeeklyGoalForTeam(manager) {
  const phone = await openApp(manager);
  for (const name of ["Add", "New goal", "All agents", "Weekly"]) await phone.tap(name);
  await phone.type("Target", "125");
  await phone.tap("Save goal");
  await phone.see("Goal set for 2 people");
  await phone.synced();
}

test("next week's goals for the team take 0 taps, even on a phone that is offline on Monday", async () => {
  const firm = await newFirm();
  await setWeeklyGoalForTeam(firm.manager);
  const phone = await openApp(firm.agent);

  phone.goOffline();
  phone.leave();
  phone.device.clock.set("2027-01-11T13:00:00Z");
  phone.comeBack();

  await phone.see("25 more calls today");
  expect((await goalsOf(firm.colleague))[1]).toMatchObject({ startDate: "2027-01-11", target: 125 });
  expect(phone.taps).toBe(0);
});
