import { storyOf } from "../../src/components/history/entryStory";
import { valueText } from "../../src/components/history/fieldText";

function storyOfTaskEdit(fields) {
  return storyOf({ collection: "tasks", action: "edit", applied: true, changes: {}, lost: {}, ...fields });
}

test.each([
  ["completed this task", { changes: { status: { from: "open", to: "done" } } }],
  ["rescheduled this task", { changes: { dueAt: { from: null, to: "2027-01-08T15:00:00.000Z" } } }],
  ["edited this task", { changes: { title: { from: "A", to: "B" }, notes: { from: "", to: "C" } } }],
  ["handed over this task", { action: "handover", changes: { ownerId: { from: "ana", to: "cole" } } }],
  ["tried to delete this task", { action: "delete", applied: false }]
])('an entry can read "%s"', (deed, fields) => {
  expect(storyOfTaskEdit(fields).deed).toBe(deed);
});

test("an edit with nothing that the reader may see is left out", () => {
  expect(storyOfTaskEdit({}).isEmpty).toBe(true);
});

test("a target reads as money only when its goal measures money", () => {
  expect(valueText("target", 500000, { metric: "productionAmount", currency: "USD" })).toBe("$5,000.00");
  expect(valueText("target", 5000, { metric: "activityCount", currency: "USD" })).toBe("5,000");
});
