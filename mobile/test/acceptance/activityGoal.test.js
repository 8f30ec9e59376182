import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";

const TITLES = ["First call", "Second call", "Third call", "Fourth call"];

test("check 3, activity goal: four completed calls show 4 / 10 and 40%", async () => {
  const { agent, types } = await newFirm();
  for (const title of TITLES)
    await create(agent, "/tasks", { title, activityTypeId: types.Call.id, dueAt: "2027-01-07T20:00:00Z" });
  const phone = await openApp(agent);
  await phone.tap("Create your first goal");
  await phone.type("Title", "Calls");
  await phone.type("Target", "10");
  await phone.tap("This week");
  await phone.tap("Save goal");

  for (const title of TITLES) await phone.tap(`Complete ${title}`);

  await phone.see("4 / 10");
  expect(phone.sees("40%")).toBe(true);
});
