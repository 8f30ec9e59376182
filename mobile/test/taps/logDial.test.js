import { goalsOf } from "../goals/goalHelpers";
import { newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addCallsGoal } from "../support/records";

test("logging a dial takes 1 tap from Home", async () => {
  const firm = await newFirm();
  await addCallsGoal(firm);
  const phone = await openApp(firm.agent);

  await phone.tap("+1 Call");

  await phone.see("1 / 10");
  await phone.synced();
  expect(await goalsOf(firm.agent)).toMatchObject([{ actual: 1 }]);
  expect(phone.taps).toBe(1);
});
