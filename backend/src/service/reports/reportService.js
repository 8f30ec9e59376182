import { compareByAttention, paceOf } from "@fieldpace/rules/reports/attention";
import { findOverviewFacts } from "../../repository/reports/overviewRepository.js";
import { ownerIdsFor } from "../records/scope.js";
import { buildReport } from "./buildReport.js";

export async function readReport(context, user, { scope, ...period }) {
  const ownerIds = await ownerIdsFor(context.db, user, { scope });
  return buildReport(context, user, ownerIds, period);
}

export async function readTeamOverview({ db, now }, user, { scope }) {
  const ownerIds = await ownerIdsFor(db, user, { scope });
  const people = (await findOverviewFacts(db, ownerIds, now())).map((facts) => {
    const { userId, name, role, lastActiveAt } = facts;
    return { userId, name, role, lastActiveAt, ...paceOf(facts) };
  });
  return { people: people.sort(compareByAttention) };
}
