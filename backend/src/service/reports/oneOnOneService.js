import { periodAround, shiftPeriod } from "@fieldpace/rules/periods";
import {
  findCommitments,
  findQuietProspects,
  findReviewedPerson
} from "../../repository/reports/oneOnOneRepository.js";
import { forbidden } from "../errors.js";
import { buildReport } from "./buildReport.js";

// To one decimal place; null without a meeting to divide by.
function callsPerMeeting({ dials, meetings }) {
  return meetings === 0 ? null : Math.round((dials * 10) / meetings) / 10;
}

export async function readOneOnOne(context, user, userId) {
  const { db, now } = context;
  // The sheet holds the team's figure, so it is not for the agent to open.
  if (!user.overseenIds.includes(userId)) throw forbidden("You do not oversee this person");

  const { name, today, teamMemberIds } = await findReviewedPerson(db, userId, now());
  const lastWeek = shiftPeriod(periodAround(today, "week", user.weekStart), -1);
  const own = await buildReport(context, user, [userId], lastWeek);
  const team = await buildReport(context, user, teamMemberIds, lastWeek);

  return {
    userId,
    name,
    today,
    ...lastWeek,
    commitments: await findCommitments(db, userId, lastWeek.from),
    goals: own.goals.filter((goal) => goal.status !== "archived"),
    activity: own.activity,
    calls: own.calls,
    callsPerMeeting: { own: callsPerMeeting(own.calls), team: callsPerMeeting(team.calls) },
    production: own.production,
    quietProspects: await findQuietProspects(db, userId, now())
  };
}
