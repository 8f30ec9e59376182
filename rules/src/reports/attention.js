import { addDays, eachDay, weekdayOf } from "../days.js";
import { goalProgress } from "../goals/progress.js";

const IDLE_AFTER_WORKDAYS = 3;

function meanOf(numbers) {
  if (numbers.length === 0) return null;
  return Math.floor(numbers.reduce((sum, number) => sum + number) / numbers.length);
}

// Today is not over, so it is not an idle day yet. Someone who has never been active is new rather than idle.
function idleWorkdaysOf(lastActiveOn, today, workdays) {
  if (lastActiveOn === null) return 0;
  return eachDay(addDays(lastActiveOn, 1), addDays(today, -1)).filter((day) => workdays.includes(weekdayOf(day)))
    .length;
}

// How one person is doing, from their running goals (each with its `actual`) and their own today.
export function paceOf({ goals, lastActiveOn, today, workdays }) {
  const progress = goals.map((goal) => goalProgress(goal, goal.actual, today));
  const onPaceCount = progress.filter(({ isOnPace }) => isOnPace).length;
  const idleWorkdays = idleWorkdaysOf(lastActiveOn, today, workdays);
  const isIdle = idleWorkdays >= IDLE_AFTER_WORKDAYS;
  // Nearly everyone with five goals trails in one of them, so it takes half.
  const isBehind = goals.length > 0 && onPaceCount * 2 <= goals.length;

  return {
    goalCount: goals.length,
    onPaceCount,
    attainment: meanOf(progress.map(({ percent }) => Math.min(100, percent))),
    elapsedPercent: meanOf(progress.map(({ elapsedPercent }) => elapsedPercent)),
    idleWorkdays,
    isIdle,
    isBehind,
    needsAttention: isIdle || isBehind
  };
}

function leadOverTime(pace) {
  return (pace.attainment ?? 0) - (pace.elapsedPercent ?? 0);
}

// Those who need attention come first: the idle, then the furthest behind. The others follow, the best first.
export function compareByAttention(one, other) {
  if (one.needsAttention !== other.needsAttention) return one.needsAttention ? -1 : 1;
  if (one.isIdle !== other.isIdle) return one.isIdle ? -1 : 1;
  if (one.needsAttention) return leadOverTime(one) - leadOverTime(other);
  return (other.attainment ?? -1) - (one.attainment ?? -1);
}
