// Every run starts on this Thursday: see jest/startBackend.js.
export const TODAY = "2027-01-07";
export const THIS_WEEK = { startDate: "2027-01-04", endDate: "2027-01-10" };
export const DAY_MS = 24 * 60 * 60 * 1000;

// "2027-01-08 14:30" on the phone's clock, as the API carries it.
export function at(localTime) {
  return new Date(localTime.replace(" ", "T")).toISOString();
}

export function todayAt(time) {
  return at(`${TODAY} ${time}`);
}

export function tomorrowAt(time) {
  return at(`2027-01-08 ${time}`);
}
