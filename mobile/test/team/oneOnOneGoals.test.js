import { newFirm } from "../support/newFirm";
import { addActivityGoal } from "../support/records";
import { openTeam } from "./teamHelpers";

const WEEKLY = { title: "Weekly calls", startDate: "2026-12-28", endDate: "2027-01-03" };
const MONTHLY = { title: "Monthly calls", startDate: "2026-12-01", endDate: "2026-12-31" };
const LANDMARKS = ["Against goals", "Gone quiet", "Longer goals", WEEKLY.title, MONTHLY.title];

async function sheetOrderWith(goals) {
  const { manager, agent } = await newFirm();
  for (const goal of goals) await addActivityGoal(agent, goal);
  const phone = await openTeam(manager, "One-on-ones");
  await phone.see("Against goals");
  return phone.texts().filter((text) => LANDMARKS.includes(text));
}

test("last week's goals lead the sheet, and longer ones follow the quiet prospects", async () => {
  const order = await sheetOrderWith([MONTHLY, WEEKLY]);

  expect(order).toEqual(["Against goals", "Weekly calls", "Gone quiet", "Longer goals", "Monthly calls"]);
});

test("an agent with no weekly goal is reviewed against their longer ones", async () => {
  expect(await sheetOrderWith([MONTHLY])).toEqual(["Against goals", "Monthly calls", "Gone quiet"]);
});
