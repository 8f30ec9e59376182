import { create, newFirm } from "../support/newFirm";
import { openApp } from "../support/phones";

test("check 10, offline edit: the banner shows, and the task is done on a second phone after sync", async () => {
  const firm = await newFirm();
  await create(firm.agent, "/tasks", { title: "Send forms", dueAt: "2027-01-07T20:00:00.000Z" });
  const second = await openApp(firm.agent);
  const first = await openApp(firm.agent);

  await first.goOffline();
  await first.swipe("Send forms");
  await first.see("Offline – changes will sync");
  await second.see("0 of 1 done");

  await first.goOnline();
  await first.stopSeeing("Offline – changes will sync");
  await second.pullToRefresh();

  expect(await second.see("1 of 1 done")).toBeOnTheScreen();
});
