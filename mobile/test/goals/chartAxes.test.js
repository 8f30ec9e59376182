import { spreadPositions, tickAbove, tickText, valueTicks } from "../../src/components/charts/chartAxes";

test.each([
  [125, [0, 50, 100]],
  [8, [0, 2, 4, 6, 8]],
  [1, [0, 1]]
])("a chart that rises to %d has the ticks %j", (highest, ticks) => {
  expect(valueTicks(highest)).toEqual(ticks);
});

test.each([
  ["1.5k", 1500, undefined],
  ["$500", 500_00, "USD"],
  ["$20k", 20_000_00, "USD"],
  ["¥2M", 2_000_000, "JPY"]
])("a tick can read %s", (text, value, currency) => {
  expect(tickText(value, currency)).toBe(text);
});

test.each([1, 7, 124, 150, 8_400_00])("the scale above a column of %d ends on a labelled tick", (value) => {
  expect(valueTicks(tickAbove(value)).at(-1)).toBeGreaterThanOrEqual(value);
});

test("a month's days get four evenly spaced labels", () => {
  expect(spreadPositions(31, 4)).toEqual([0, 8, 16, 24]);
});
