import { daysBetween } from "@fieldpace/rules/days";
import { actualOf, goalGains } from "@fieldpace/rules/goals/actual";
import { buildDayTotals } from "@fieldpace/rules/goals/dayTotals";
import { statusOf } from "@fieldpace/rules/goals/progress";
import { comparePlain } from "@fieldpace/rules/order";
import { periodAround, shiftPeriod } from "@fieldpace/rules/periods";
import { GOAL_DEFAULTS } from "@fieldpace/rules/validation/goal";

const MONDAY = 1;
const DAYS_IN = { week: 7, month: 30, quarter: 91 };

// A target is a round multiple of `step`.
const PLANS = [
  { title: "Calls", metric: "activityCount", kind: "call", repeat: "week", step: 5 },
  { title: "Meetings", metric: "activityCount", kind: "meeting", repeat: "week", step: 1, isManagers: true },
  { title: "Production", metric: "productionAmount", repeat: "month", step: 1000_00, isManagers: true }
];

// The strongest agents set themselves more.
const AMBITIOUS_FROM_STRENGTH = 1.1;
const AMBITIOUS_PLANS = [
  ...PLANS,
  { title: "Referrals", metric: "activityCount", kind: "referral", repeat: "month", step: 1 },
  { title: "New clients", metric: "productionCount", repeat: "quarter", step: 1 }
];

// From the period ahead, which the server would have made by now, back to the firm's first whole one.
function periodsOf(repeat, { today, firstDay }) {
  const current = periodAround(today, repeat, MONDAY);
  const periods = [shiftPeriod(current, 1), current];
  for (let past = shiftPeriod(current, -1); past.from >= firstDay; past = shiftPeriod(past, -1)) periods.push(past);
  return periods.map(({ from, to }) => ({ startDate: from, endDate: to }));
}

function addSeries({ random, timeline, types }, book, { kind, step, isManagers, ...plan }, actualFor) {
  const { today, firstDay } = timeline;
  const terms = {
    ...plan,
    activityTypeId: types[kind]?.id ?? null,
    createdBy: (isManagers ? book.manager : book.user).id
  };
  const dailyAverage = actualFor({ ...terms, startDate: firstDay, endDate: today }) / daysBetween(firstDay, today);
  terms.target = step * Math.max(1, Math.round((dailyAverage * DAYS_IN[plan.repeat]) / book.strength / step));

  const seriesId = random.id();
  const periods = periodsOf(plan.repeat, timeline);
  book.rows.series.push({ id: seriesId, orgId: book.user.orgId, ownerId: book.user.id, ...terms, ...periods[0] });

  periods.forEach((period, index) => {
    const madeOn = periods[index + 1]?.startDate ?? firstDay;
    const goal = book.record(timeline.timeOn(madeOn, 0), { ...GOAL_DEFAULTS, ...terms, ...period, seriesId });
    book.rows.goals.push({ ...goal, status: statusOf(goal, actualFor(goal), today) });
  });
}

function linkPlannedTasks({ timeline }, { goals, tasks }) {
  const planned = tasks.filter((task) => task.dueAt && task.activityTypeId);
  for (const goal of goals) {
    const [start, end] = [timeline.timeOn(goal.startDate, 0), timeline.timeOn(goal.endDate, 24)];
    for (const task of planned) {
      if (task.activityTypeId === goal.activityTypeId && task.dueAt >= start && task.dueAt < end) task.goalId = goal.id;
    }
  }
}

// Goals come last, since their targets and statuses follow from the agent's work.
export function addGoals(firm, book, { goals }) {
  const { rows } = book;
  const dayTotals = buildDayTotals(rows.tasks, rows.sales);
  const actualFor = (goal) => actualOf(goalGains(goal, dayTotals, Object.values(firm.types)));
  const plans = book.strength >= AMBITIOUS_FROM_STRENGTH ? AMBITIOUS_PLANS : PLANS;
  for (const plan of plans) addSeries(firm, book, plan, actualFor);

  // The oldest go, but never one that is running or still to come.
  rows.goals = rows.goals
    .sort((a, b) => comparePlain(b.endDate, a.endDate))
    .filter((goal, index) => index < goals || goal.endDate >= firm.timeline.today);
  linkPlannedTasks(firm, rows);
}
