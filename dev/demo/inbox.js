import { addDays } from "@fieldpace/rules/days";
import { goalGains, goalHistory } from "@fieldpace/rules/goals/actual";
import { buildDayTotals } from "@fieldpace/rules/goals/dayTotals";

const DAYS_KEPT = 14;
const DAYS_UNREAD = 2;

function assignments({ rows, manager }) {
  const title = `${manager.name} assigned you a task`;
  return rows.tasks
    .filter((task) => task.createdBy === manager.id)
    .map((task) => ({ kind: "assigned", title, body: task.title, recordId: task.id, createdAt: task.createdAt }));
}

function achievements({ timeline, types }, { rows }) {
  const dayTotals = buildDayTotals(rows.tasks, rows.sales);
  return rows.goals
    .filter((goal) => goal.status === "achieved")
    .map((goal) => {
      const history = goalHistory(goal, goalGains(goal, dayTotals, Object.values(types)), timeline.today);
      const createdAt = timeline.timeOn(history.find(({ actual }) => actual >= goal.target).day, 17);
      return { kind: "achieved", title: "Goal achieved", body: goal.title, recordId: goal.id, createdAt };
    });
}

// What the server would have sent this agent lately.
export function makeInbox(firm, book) {
  const { random, timeline } = firm;
  const daysAgo = (days) => timeline.timeOn(addDays(timeline.today, -days), 0);

  return [...assignments(book), ...achievements(firm, book)]
    .filter(({ createdAt }) => createdAt > daysAgo(DAYS_KEPT) && createdAt < timeline.now)
    .map((message) => ({
      id: random.id(),
      orgId: book.user.orgId,
      ownerId: book.user.id,
      ...message,
      readAt: message.createdAt < daysAgo(DAYS_UNREAD) ? message.createdAt : null
    }));
}
