import { after, beforeEach } from "node:test";
import { makeClock, THURSDAY } from "./clock.js";
import { makeFirm } from "./firm.js";
import { startTestApi } from "./testApi.js";

// A test file that imports this has one API for all its tests, on a database and a clock of its own.
export const clock = makeClock();
export const api = await startTestApi({ now: clock.now });
after(api.stop);

// This also sets the clock, which an earlier test may have moved.
export function newFirm({ time = THURSDAY, ...options } = {}) {
  clock.time = time;
  return makeFirm(api.url, options);
}

export function withFirm(onFirm) {
  beforeEach(async () => onFirm(await newFirm()));
}
