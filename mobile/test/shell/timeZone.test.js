import { newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";
import { startNewTask } from "../tasks/taskHelpers";

function travel(phone, zone) {
  phone.leave();
  phone.device.clock.zone = zone;
  phone.comeBack();
}

test("the app restarts when it is opened in another time zone", async () => {
  const phone = await openApp((await newFirm()).agent);

  travel(phone, "Europe/London");

  expect(phone.device.restart).toHaveBeenCalledTimes(1);
});

test("the app carries on when it is opened in the same time zone", async () => {
  const phone = await openApp((await newFirm()).agent);

  travel(phone, phone.device.timeZone());

  expect(phone.device.restart).not.toHaveBeenCalled();
});

test("the restart waits until an open editor is left", async () => {
  const phone = await startNewTask((await newFirm()).agent);
  await phone.see("Save task");

  travel(phone, "Europe/London");
  expect(phone.device.restart).not.toHaveBeenCalled();

  await phone.goBack();
  await phone.see("Add");
  expect(phone.device.restart).toHaveBeenCalledTimes(1);
});
