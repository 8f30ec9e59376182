import { dayRangeText, dayText, momentText, nearDayText } from "../../src/utils/dateText";

const TODAY = "2027-01-07";

test("a day is shown as written, although the phone is west of Greenwich", () => {
  expect(dayText("2027-03-01", TODAY)).toBe("Mon 1 Mar");
});

test.each([
  ["2027-01-06", "Yesterday"],
  ["2027-01-07", "Today"],
  ["2027-01-08", "Tomorrow"],
  ["2027-01-09", "Sat 9 Jan"],
  ["2026-01-07", "Wed 7 Jan 2026"]
])("%s reads as %s", (day, text) => {
  expect(nearDayText(day, TODAY)).toBe(text);
});

test("a time late in the evening belongs to the phone's day", () => {
  expect(momentText("2027-01-08T03:30:00.000Z", TODAY)).toBe("Today 22:30");
});

test.each([
  ["2027-01-11", "2027-01-11", "11 Jan"],
  ["2027-01-11", "2027-01-17", "11–17 Jan"],
  ["2027-01-25", "2027-02-07", "25 Jan – 7 Feb"],
  ["2026-01-01", "2026-01-31", "1–31 Jan 2026"],
  ["2026-12-28", "2027-01-03", "28 Dec – 3 Jan"],
  ["2026-01-05", "2027-01-03", "5 Jan 2026 – 3 Jan 2027"]
])("%s to %s reads as %s", (from, to, text) => {
  expect(dayRangeText(from, to, TODAY)).toBe(text);
});
