import { addDays, localDayOf, localTimeOn } from "@fieldpace/rules/days";
import { readClock, selectClockOffset, todayRead } from "./clockSlice";

// Keeps "today" right: at midnight, on foreground, and when the phone's clock turns out to be off.
export default function watchClock(store, { device }) {
  let offset = null;
  let midnightTimer = null;

  function readToday() {
    const now = store.dispatch(readClock());
    const today = localDayOf(now);
    offset = selectClockOffset(store.getState());

    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(readToday, Date.parse(localTimeOn(addDays(today, 1))) - Date.parse(now));
    store.dispatch(todayRead(today));
  }

  readToday();
  const stopLifecycle = device.lifecycle.subscribe(readToday);
  const stopStore = store.subscribe(() => {
    if (selectClockOffset(store.getState()) !== offset) readToday();
  });

  return {
    stop() {
      clearTimeout(midnightTimer);
      stopLifecycle();
      stopStore();
    }
  };
}
