import { comparePlain } from "@fieldpace/rules/order";
import { openBook } from "./book.js";
import { addDailyWork } from "./dailyWork.js";
import { addGoals } from "./goals.js";
import { makeHistory } from "./history.js";
import { makeInbox } from "./inbox.js";
import { makeOrganization } from "./people.js";
import { addPipeline } from "./pipeline.js";
import { createRandom } from "./random.js";
import { addShowcase } from "./showcase.js";
import { createTimeline } from "./timeline.js";

// Splits a total into whole numbers that add up to it, in proportion to the weights.
function divide(total, weights) {
  let totalLeft = total;
  let weightLeft = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => {
    const share = Math.round((totalLeft * weight) / weightLeft);
    totalLeft -= share;
    weightLeft -= weight;
    return share;
  });
}

// In a real firm's tables the agents' rows lie mixed, in the order of writing. Grouped, they would flatter a benchmark.
function inOrderOf(timeField, rows) {
  return rows.sort((a, b) => comparePlain(a[timeField], b[timeField]));
}

// Gives the firm's people and lists, and `tables`: all its rows by table, in an order that satisfies the foreign keys.
export function makeFirmRows({ seed, size, now, timeZone, passwordHash }) {
  const world = { random: createRandom(seed), timeline: createTimeline({ now, timeZone, days: size.days }) };
  const people = makeOrganization(world, { agentCount: size.agents, passwordHash });
  const firm = { ...world, ...people };

  const books = firm.agents.map((agent) => openBook(firm, agent));
  const strengths = books.map((book) => book.strength);
  const [tasks, prospects, sales] = [size.tasks, size.prospects, size.sales].map((total) => divide(total, strengths));

  addShowcase(firm, books[0]);
  books.forEach((book, index) => {
    addPipeline(firm, book, { prospects: prospects[index], sales: sales[index] });
    addDailyWork(firm, book, { tasks: tasks[index] });
    addGoals(firm, book, { goals: Math.round(size.goals / size.agents) });
  });

  const agents = books.map((book) => book.user);
  const everyones = (name) => books.flatMap((book) => book.rows[name]);
  const inboxes = books.flatMap((book) => makeInbox(firm, book));
  const tables = {
    organizations: [firm.organization],
    teams: firm.teams,
    users: [firm.admin, ...firm.managers, ...agents],
    activity_types: Object.values(firm.types),
    stages: Object.values(firm.stages),
    goal_series: everyones("series"),
    goals: inOrderOf("updatedAt", everyones("goals")),
    pipeline_items: inOrderOf("updatedAt", everyones("prospects")),
    stage_changes: inOrderOf("at", everyones("moves")),
    production: inOrderOf("updatedAt", everyones("sales")),
    tasks: inOrderOf("updatedAt", everyones("tasks")),
    notifications: inOrderOf("createdAt", inboxes),
    activity_log: inOrderOf("at", books.flatMap(makeHistory))
  };
  return { ...people, agents, tables };
}
