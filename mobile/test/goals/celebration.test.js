import { AccessibilityInfo } from "react-native";
import { eventually } from "../support/eventually";
import { newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { addCalls, addCallsGoal } from "../support/records";

async function openWithGoalOfOne({ isMotionReduced = false } = {}) {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
  const firm = await newFirm();
  await addCallsGoal(firm, { target: 1 });
  return { firm, phone: await openApp(firm.agent) };
}

const celebrationsFelt = (phone) => phone.device.haptics.felt.filter((kind) => kind === "success");

test("reaching a goal is celebrated with confetti", async () => {
  const { phone } = await openWithGoalOfOne();
  await phone.tap("+1 Call");
  await eventually(() => expect(phone.screen.queryAllByTestId("confetti")).not.toHaveLength(0));
});

test("with reduced motion, the celebration has no confetti", async () => {
  const { phone } = await openWithGoalOfOne({ isMotionReduced: true });
  await phone.tap("+1 Call");
  await phone.see("Goal reached");
  await phone.synced();
  expect(phone.screen.queryAllByTestId("confetti")).toHaveLength(0);
});

test("a goal that is reached a second time is not celebrated again", async () => {
  const { phone } = await openWithGoalOfOne();
  await phone.tap("+1 Call");
  await phone.tap("Undo");
  await phone.stopSeeing("Goal reached");
  await phone.tap("+1 Call");
  await phone.see("1 / 1");
  expect(celebrationsFelt(phone)).toHaveLength(1);
});

test("a goal that was reached on another phone is not celebrated on this one", async () => {
  const { firm, phone } = await openWithGoalOfOne();
  await addCalls(firm, 1, "2027-01-07");
  await phone.synced();
  await phone.see("Every goal is reached");
  expect(celebrationsFelt(phone)).toHaveLength(0);
});
