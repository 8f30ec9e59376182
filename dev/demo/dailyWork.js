import { addDays, daysBetween, weekdayOf } from "@fieldpace/rules/days";
import { CHORES, COMMITMENTS } from "./words.js";

const CHORES_A_DAY = 1.1;
const TALLY_SHARES = { call: 0.86, meeting: 0.02, followUp: 0.08, referral: 0.04 };
// Most dials are a tap on Home, which records no outcome.
const OUTCOME_SHARES = { none: 0.45, noAnswer: 0.25, leftMessage: 0.15, spoke: 0.11, booked: 0.04 };
const DAYS_BEFORE_GIVING_UP = 7;

// A task that has come due is usually done. If not, it is overdue until it is cancelled, which takes weak agents longer.
function addPlannedTask({ random, timeline }, book, task, reliability) {
  const { due } = task;
  const isDoneInTime = book.isPunctual || (!book.daysOff.has(due.day) && random.chance(reliability));
  if (due.at < timeline.now && isDoneInTime) return book.addTask({ ...task, done: due });

  const isGivenUp = daysBetween(due.day, timeline.today) > DAYS_BEFORE_GIVING_UP / book.strength ** 3;
  book.addTask({ ...task, status: isGivenUp ? "cancelled" : "open" });
}

function addChore(firm, book) {
  const { random } = firm;
  const created = book.pastMoment();
  const due = book.appointmentFrom(addDays(created.day, random.between(1, 8)));
  addPlannedTask(firm, book, { ...random.pick(CHORES), created, due }, 0.6 + 0.28 * book.strength);
}

// At Monday's one-on-one, the manager assigns two tasks for Friday.
function addCommitments(firm, book, monday) {
  const created = book.momentOn(monday, 9);
  if (created.at > firm.timeline.now) return;

  const first = firm.random.between(0, COMMITMENTS.length - 2);
  for (const title of COMMITMENTS.slice(first, first + 2)) {
    const task = { title, createdBy: book.manager.id, created, due: book.momentOn(addDays(monday, 4), 16) };
    addPlannedTask(firm, book, task, 0.72 * book.strength);
  }
}

function addRandomTally({ random }, book) {
  const kind = random.weighted(TALLY_SHARES);
  const outcome = kind === "call" ? random.weighted(OUTCOME_SHARES) : "none";
  book.addTally(kind, book.pastMoment(), { outcome: outcome === "none" ? null : outcome });
}

export function addDailyWork(firm, book, { tasks }) {
  const mondays = firm.timeline.workdays.filter((day) => weekdayOf(day) === 1);
  for (const monday of mondays) addCommitments(firm, book, monday);

  const chores = firm.timeline.workdays.length * CHORES_A_DAY * book.strength;
  for (let count = 0; count < chores; count++) addChore(firm, book);

  // The rest are tallies.
  while (book.rows.tasks.length < tasks) addRandomTally(firm, book);
}
