import assert from "node:assert/strict";
import { test } from "node:test";
import { isWinProduction, winProductionId } from "../../src/pipeline/win.js";

const HARBOR = "0b9d7a52-1c1e-4f60-8a0e-3f5d1d2c7a11";
const QUILL = "5a7c3e19-42d8-4b77-9c21-8e6f0a4b5d22";

test("a prospect's win always has the same id", () => {
  assert.equal(winProductionId(HARBOR), "3fa3196c-8824-5b47-babc-9af5ff0820f3");
});

test("two prospects' wins have different ids", () => {
  assert.notEqual(winProductionId(HARBOR), winProductionId(QUILL));
});

test("a further sale to a prospect is not its win", () => {
  assert.ok(isWinProduction({ id: winProductionId(HARBOR), pipelineItemId: HARBOR }));
  assert.ok(!isWinProduction({ id: QUILL, pipelineItemId: HARBOR }));
});
