import assert from "node:assert/strict";
import { test } from "node:test";
import { activityNoun } from "../../src/goals/activityNoun.js";

for (const [name, plural] of [
  ["Follow-Up", "follow-ups"],
  ["Client Lunch", "client lunches"],
  ["Discovery", "discoveries"],
  ["Survey", "surveys"],
  ["Dials", "dials"],
  ["KYC review", "KYC reviews"],
  ["LinkedIn message", "LinkedIn messages"],
  ["Prospecting", "prospecting activities"],
  ["Outreach", "outreach activities"],
  ["Application submitted", "application submitted activities"]
]) {
  test(`several of the type "${name}" are "${plural}"`, () => {
    assert.equal(activityNoun(name, 3), plural);
  });
}

test("one of a type that is named in the plural is singular", () => {
  assert.equal(activityNoun("Dials", 1), "dial");
});
