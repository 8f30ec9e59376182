import { addDays, eachDay, weekdayOf } from "../days.js";
import { periodAround } from "../periods.js";

// "kept", "keptLate", "overdue" or "open". The days are the agent's own.
export function commitmentStanding({ status, dueOn, completedOn }, today) {
  if (status === "done") return dueOn && completedOn > dueOn ? "keptLate" : "kept";
  return dueOn && dueOn < today ? "overdue" : "open";
}

// A commitment is up for review once the week in which it was due is over. With no date, it is the week it was agreed.
export function splitCommitments(commitments, lastDayReviewed) {
  const isUpForReview = ({ dueOn, agreedOn }) => (dueOn ?? agreedOn) <= lastDayReviewed;
  return {
    reviewed: commitments.filter(isUpForReview),
    ahead: commitments.filter((commitment) => !isUpForReview(commitment))
  };
}

// The agent's last workday before the next review: this week's, or next week's when this week has none left.
export function usualCommitmentDay(today, weekStart, workdays) {
  const weekEnd = periodAround(today, "week", weekStart).to;
  const nextWeekEnd = addDays(weekEnd, 7);
  const lastWorkdayBy = (end) => eachDay(addDays(today, 1), end).findLast((day) => workdays.includes(weekdayOf(day)));
  return lastWorkdayBy(weekEnd) ?? lastWorkdayBy(nextWeekEnd) ?? nextWeekEnd;
}
