import fc from "fast-check";
import { findFaults } from "./findFaults";
import { anyHistory } from "./histories";
import { playHistory } from "./playHistory";

const HISTORIES = Number(process.env.HISTORIES ?? 15);
const SEED = Number(process.env.SEED ?? 1);

const outcomes = [];

beforeAll(async () => {
  for (const history of fc.sample(anyHistory, { seed: SEED, numRuns: HISTORIES })) {
    outcomes.push(await playHistory(history, findFaults));
  }
}, HISTORIES * 60_000);

function faultsOf(kind) {
  return outcomes.flatMap((faults, history) => faults[kind].map((fault) => ({ history, ...fault })));
}

test("each phone ends up equal to the server's view for its user", () => {
  expect(faultsOf("differences")).toEqual([]);
});

test("every edit is applied, or in the log as a loser, or in Not saved", () => {
  expect(faultsOf("lostEdits")).toEqual([]);
});

test("no edit is applied twice", () => {
  expect(faultsOf("doubledEdits")).toEqual([]);
});

test("no phone holds what its user may not see", () => {
  expect(faultsOf("leaks")).toEqual([]);
});
