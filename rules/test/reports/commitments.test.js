import assert from "node:assert/strict";
import { test } from "node:test";
import { commitmentStanding, splitCommitments, usualCommitmentDay } from "../../src/reports/commitments.js";

test("a commitment done after its day is kept late", () => {
  const standingWhenDoneOn = (completedOn) =>
    commitmentStanding({ status: "done", dueOn: "2027-01-08", completedOn }, "2027-01-14");
  assert.deepEqual(["2027-01-08", "2027-01-09"].map(standingWhenDoneOn), ["kept", "keptLate"]);
});

test("an undated commitment is reviewed after the week in which it was agreed", () => {
  const [earlier, later] = ["2027-01-10", "2027-01-11"].map((agreedOn) => ({ dueOn: null, agreedOn }));
  assert.deepEqual(splitCommitments([earlier, later], "2027-01-10"), { reviewed: [earlier], ahead: [later] });
});

test("a commitment agreed on Monday is due that Friday, and one agreed on Friday the next", () => {
  const dueDays = ["2027-01-11", "2027-01-15"].map((today) => usualCommitmentDay(today, 1, [1, 2, 3, 4, 5]));
  assert.deepEqual(dueDays, ["2027-01-15", "2027-01-22"]);
});
