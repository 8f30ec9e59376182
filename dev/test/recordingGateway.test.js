import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createRecordingGateway } from "../server/recordingGateway.js";

test("the recording gateway records a send and passes it on", async () => {
  const next = { send: mock.fn() };
  const gateway = createRecordingGateway(next, { info() {} });
  await gateway.send("ana", "Goal achieved", "Calls", { kind: "achieved" });

  assert.deepEqual(gateway.sent, [{ userId: "ana", title: "Goal achieved", body: "Calls", kind: "achieved" }]);
  assert.deepEqual(next.send.mock.calls[0].arguments, ["ana", "Goal achieved", "Calls", { kind: "achieved" }]);
});
