import { selectQuickDueDays, suggestDueTime } from "../../src/store/tasks/dueTimes";
import { newFirm } from "../support/newFirm";
import { openStore } from "../support/storePhone";
import { at } from "../support/times";

// Offline, so that the server's clock does not correct the phone's.
async function phoneAt(localTime) {
  const phone = await openStore((await newFirm()).agent);
  phone.goOffline();
  phone.leave();
  phone.device.clock.set(at(localTime));
  phone.comeBack();
  return phone;
}

test("a task moved to today, at an hour that has passed, is due at the next full hour", async () => {
  const phone = await phoneAt("2027-01-07 13:20");

  expect(phone.dispatch(suggestDueTime("2027-01-07", at("2027-01-05 09:00")))).toBe(at("2027-01-07 14:00"));
});

test("a task made for today in the last hour of the day stays on today", async () => {
  const phone = await phoneAt("2027-01-07 23:20");

  expect(phone.dispatch(suggestDueTime("2027-01-07"))).toBe(at("2027-01-07 23:59"));
});

test("on a Sunday, Next week is not the same day as Tomorrow", async () => {
  const phone = await phoneAt("2027-01-10 12:00");

  expect(phone.select(selectQuickDueDays).map((day) => day.value)).toEqual(["2027-01-10", "2027-01-11", "2027-01-18"]);
});
