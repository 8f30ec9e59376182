import assert from "node:assert/strict";
import { test } from "node:test";
import { compareNames, comparePlain } from "../src/order.js";

test("names sort by their letters, whatever their case or accents", () => {
  assert.deepEqual(["Zoe", "Émile", "de Vries", "Ana"].sort(compareNames), ["Ana", "de Vries", "Émile", "Zoe"]);
});

test("days sort from the earliest", () => {
  assert.deepEqual(["2027-01-10", "2026-12-31", "2027-01-02"].sort(comparePlain), [
    "2026-12-31",
    "2027-01-02",
    "2027-01-10"
  ]);
});
