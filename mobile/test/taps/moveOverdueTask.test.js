import { at } from "../support/times";
import { agentWithTask } from "../tasks/taskHelpers";

test.each([
  ["Today", "2027-01-07 16:00"],
  ["Tomorrow", "2027-01-08 16:00"],
  ["Next week", "2027-01-11 16:00"]
])("an overdue task moves to %s in two taps, and keeps its hour", async (day, expected) => {
  const { phone, savedTask } = await agentWithTask({ dueAt: at("2027-01-05 16:00") });
  phone.taps = 0;

  await phone.tap("Move overdue Send forms");
  await phone.tap(day);
  await phone.see(/^Task moved/);

  expect(phone.taps).toBe(2);
  expect((await savedTask()).dueAt).toBe(at(expected));
});
