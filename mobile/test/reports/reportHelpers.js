import { create } from "../support/newFirm";
import { openApp } from "../support/phones";

export const THIS_WEEK = { startDate: "2027-01-04", endDate: "2027-01-10" };

export function addDoneTask(person, type, day, fields) {
  const completion = { status: "done", completedAt: `${day}T14:00:00.000Z` };
  return create(person, "/tasks", { title: type.name, activityTypeId: type.id, ...completion, ...fields });
}

export function addActivityGoal(person, fields) {
  return create(person, "/goals", {
    title: "Weekly work",
    metric: "activityCount",
    target: 10,
    ...THIS_WEEK,
    ...fields
  });
}

export async function openReports(person) {
  const phone = await openApp(person);
  await phone.tap("Reports");
  await phone.see("Export PDF");
  return phone;
}

// What the screen reads after a text, such as the figure beside a label.
export function textsAfter(phone, text, count = 1) {
  const texts = phone.texts();
  return texts.slice(texts.indexOf(text) + 1, texts.indexOf(text) + 1 + count);
}

// Each table row of a document, as "Call | 4".
export function rowsOf(html) {
  const cellsOf = (row) => [...row.matchAll(/<t[dh] .*?>(.*?)<\/t[dh]>/gs)].map(([, text]) => text);
  return html.match(/<tr.*?<\/tr>/gs).map((row) => cellsOf(row).join(" | "));
}
