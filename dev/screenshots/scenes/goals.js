import { localDayOf } from "@fieldpace/rules/days";
import { periodAround } from "@fieldpace/rules/periods";
import { failing, tapping } from "../steps.js";

const LONG_TITLE =
  "Written premium from every group benefits, disability and long-term care case placed through the Lakeside partnership";

async function addLargestGoals(app) {
  const today = localDayOf(new Date());
  const { from: startDate, to: endDate } = periodAround(today, "year");
  const goal = { title: LONG_TITLE, startDate, endDate };
  await app.api("POST", "/goals", { ...goal, metric: "productionAmount", target: 1_000_000_000_00 });
  await app.api("POST", "/goals", { ...goal, metric: "productionCount", target: 1 });
  await app.api("POST", "/goals", { ...goal, metric: "productionCount", target: 25_000 });
  await app.api("POST", "/production", { amount: 487_654_321_09, date: today });
  await app.sync();
}

function withLargestGoals(...names) {
  return async (app) => {
    await addLargestGoals(app);
    await tapping(...names)(app);
  };
}

export default [
  { name: "running", as: "agent", height: 1150, show: tapping("Goals") },
  { name: "ended", as: "agent", show: tapping("Goals", "Ended") },
  { name: "empty", as: "newcomer", show: tapping("Goals") },
  { name: "team", as: "manager", show: tapping("Goals") },
  { name: "team-failing", as: "manager", show: failing("/goals", tapping("Goals")) },
  { name: "detail", as: "agent", height: 1250, show: tapping("Calls") },
  { name: "detail-money", as: "agent", show: tapping("Production") },
  { name: "detail-ended", as: "agent", show: tapping("Goals", "Ended", "Production") },
  { name: "delete-series", as: "agent", show: tapping("Calls", "Delete goal") },
  { name: "editor", as: "agent", show: tapping("Calls", "Edit") },
  { name: "editor-errors", as: "agent", show: tapping("Add", "New goal", "Production", "Save goal") },
  { name: "editor-team", as: "admin", height: 1100, show: tapping("Add", "New goal", "All agents", "Weekly") },
  { name: "largest-home", as: "newcomer", show: withLargestGoals() },
  { name: "largest-list", as: "newcomer", show: withLargestGoals("Goals") },
  { name: "largest-detail", as: "newcomer", height: 1250, show: withLargestGoals(LONG_TITLE) }
];
