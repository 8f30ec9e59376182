import { goalProgress } from "@fieldpace/rules/goals/progress";
import { shiftPeriod } from "@fieldpace/rules/periods";
import { comparedPeriod, trendSteps } from "@fieldpace/rules/reports/reportPeriods";
import { groupRows, sumOf } from "@fieldpace/rules/rows";
import { findReportFacts } from "../../repository/reports/reportRepository.js";
import { figuresOf, productsOf } from "./reportFigures.js";

const PARTS_WITH_AN_OWNER = ["work", "dueTasks", "sales", "conversion", "goals"];

// Every active agent has a share. Leavers, managers and admins have one where they have records in the period.
function sharesOf(facts) {
  const parts = PARTS_WITH_AN_OWNER.map((name) => [name, groupRows(facts[name], "ownerId")]);
  return facts.people.flatMap((person) => {
    const rows = Object.fromEntries(parts.map(([name, rowsByOwner]) => [name, rowsByOwner.get(person.id) ?? []]));
    const hasRecords = Object.values(rows).some((part) => part.length > 0);
    return hasRecords || (person.active && person.role === "agent") ? [{ person, rows }] : [];
  });
}

function goalsOf({ person, rows }) {
  return rows.goals.map((goal) => {
    const { status, standing, percent, elapsedPercent } = goalProgress(goal, goal.actual, person.today);
    return { ...goal, status, standing, percent, elapsedPercent };
  });
}

function totalsWithin({ from, to }, facts) {
  const isWithin = ({ day }) => from <= day && day <= to;
  return {
    from,
    to,
    activity: sumOf(facts.activityByDay.filter(isWithin), "value"),
    production: sumOf(facts.productionByDay.filter(isWithin), "value")
  };
}

// The caller has checked that the user may see everything that these people own.
export async function buildReport(context, user, ownerIds, period) {
  const facts = await findReportFacts(context.db, {
    ...period,
    previousFrom: shiftPeriod(period, -1).from,
    orgId: user.orgId,
    ownerIds,
    now: context.now(),
    timeZone: user.timeZone
  });
  const shares = sharesOf(facts);
  const { unit, steps } = trendSteps(period, user.weekStart);

  return {
    ...period,
    today: facts.today,
    ...figuresOf(facts, facts),
    products: productsOf(facts.sales),
    goals: shares.flatMap(goalsOf),
    trend: { unit, steps: steps.map((step) => totalsWithin(step, facts)) },
    previous: totalsWithin(comparedPeriod(period, facts.today), facts),
    agents: shares.map(({ person, rows }) => ({
      userId: person.id,
      name: person.name,
      active: person.active,
      ...figuresOf(rows, facts)
    }))
  };
}
