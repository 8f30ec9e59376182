import { compareByAttention, paceOf } from "@fieldpace/rules/reports/attention";
import { reportQuery, teamOverviewQuery } from "@fieldpace/rules/validation/report";
import { findOverviewFacts } from "../../repository/reports/overviewRepository.js";
import { parseInput } from "../errors.js";
import { ownerIdsFor } from "../records/scope.js";
import { buildReport } from "./buildReport.js";

export async function readReport(context, user, query) {
  const { scope, ...period } = parseInput(reportQuery, query);
  const ownerIds = await ownerIdsFor(context.db, user, { scope });
  return buildReport(context, user, ownerIds, period);
}

export async function readTeamOverview({ db, now }, user, query) {
  const ownerIds = await ownerIdsFor(db, user, parseInput(teamOverviewQuery, query));
  const people = (await findOverviewFacts(db, ownerIds, now())).map((facts) => {
    const { userId, name, role, lastActiveAt } = facts;
    return { userId, name, role, lastActiveAt, ...paceOf(facts) };
  });
  return { people: people.sort(compareByAttention) };
}
