import fc from "fast-check";

export const EDITED_COLLECTIONS = ["tasks", "goals", "pipelineItems", "production"];

const collection = fc.constantFrom("tasks", "tasks", ...EDITED_COLLECTIONS);
// Chooses among whatever the phone has by then: a record, a person or a stage.
const pick = fc.nat(11);

function step(weight, kind, details) {
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), phone: fc.nat(2), ...details }) };
}

const anyStep = fc.oneof(
  step(4, "add", { collection, person: fc.option(pick, { freq: 2 }), link: pick }),
  step(7, "rename", { collection, record: pick }),
  step(3, "advance", { collection, record: pick, stage: pick }),
  step(3, "handOver", { collection, record: pick, person: pick }),
  step(2, "remove", { collection, record: pick }),
  step(1, "restore"),
  step(3, "browse", { collection }),
  step(3, "sync"),
  step(2, "setSignal", { isConnected: fc.boolean() }),
  step(3, "kill", { afterWrites: fc.nat(5) }),
  step(1, "setClock", { daysOff: fc.constantFrom(-1, 0, 1) }),
  step(1, "expireToken"),
  step(1, "changeRole", { role: fc.constantFrom("agent", "manager", "admin") }),
  step(1, "changeTeam", { isInTeam: fc.boolean() })
);

const fate = fc.oneof(
  { weight: 3, arbitrary: fc.constant("arrives") },
  { weight: 2, arbitrary: fc.constantFrom("requestLost", "answerLost", "answerDelayed", "arrivesTwice", "arrivesLate") }
);

// What three phones and an admin do, and what becomes of each request in turn.
export const anyHistory = fc.record({
  secondPhoneUser: fc.constantFrom("agent", "colleague"),
  steps: fc.array(anyStep, { minLength: 30, maxLength: 50 }),
  fates: fc.array(fate, { minLength: 100, maxLength: 100 })
});
