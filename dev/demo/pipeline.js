import { addDays } from "@fieldpace/rules/days";
import { foldText } from "@fieldpace/rules/search";
import { randomName } from "./people.js";
import { PLACES, PRODUCTS, PROSPECT_NOTES, TRADES } from "./words.js";

// The task that takes a prospect to each stage, how many days it may take to come, and how often it works.
const STEPS = [
  { stage: "Contacted", within: 6, odds: 0.85, task: { kind: "call", title: "Introduction call" } },
  {
    stage: "Fact-find",
    within: 16,
    odds: 0.72,
    task: { kind: "meeting", title: "Fact-find meeting", durationMin: 60 }
  },
  {
    stage: "Proposal",
    within: 18,
    odds: 0.78,
    task: { kind: "meeting", title: "Present the proposal", durationMin: 60 }
  },
  { stage: "Won", within: 18, odds: 0.7, task: { kind: "followUp", title: "Ask for the decision" } }
];

// How often an agent of strength 1 forgets to plan a prospect's next step.
const NEGLECT = 0.04;
const DAYS_BEFORE_WRITING_OFF = 40;

function randomProduct(random) {
  const { name, min, max } = random.pick(PRODUCTS);
  const dollars = random.between(min / 100, max / 100) * 100;
  return { productType: name, amount: dollars * 100 };
}

function randomDetails(random) {
  const prospectName = randomName(random);
  const { productType, amount } = randomProduct(random);
  const hasCompany = productType === "Group benefits" || random.chance(0.3);
  return {
    prospectName,
    productType,
    expectedValue: amount,
    company: hasCompany ? `${random.pick(PLACES)} ${random.pick(TRADES)}` : "",
    // 555-0100 to 555-0199 are set aside for fiction, so a tap on Call reaches nobody.
    phone: random.chance(0.92) ? `(${random.pick([312, 630, 708, 773, 847])}) 555-0${random.between(100, 199)}` : "",
    email: random.chance(0.7) ? `${foldText(prospectName).replace(" ", ".").replace("'", "")}@example.com` : "",
    notes: random.chance(0.6) ? random.pick(PROSPECT_NOTES) : ""
  };
}

// A forgotten prospect goes quiet, and in the end is written off.
function forget({ timeline }, book, prospect, lastDay) {
  const writtenOff = book.momentOn(addDays(lastDay, DAYS_BEFORE_WRITING_OFF), 17);
  if (writtenOff.at < timeline.now) book.moveProspect(prospect, "Lost", writtenOff);
}

// Follows one name from its first day until it is won, lost or forgotten, or its next step lies ahead.
function addJourney(firm, book) {
  const { random, timeline } = firm;
  let last = book.pastMoment();
  const prospect = book.addProspect(last, randomDetails(random));

  for (const { stage, within, odds, task } of STEPS) {
    if (random.chance(NEGLECT / book.strength ** 2)) return forget(firm, book, prospect, last.day);

    const due = book.appointmentFrom(addDays(last.day, random.between(1, within)));
    const step = { ...task, pipelineItemId: prospect.id, created: last, due };
    if (due.at > timeline.now) return book.addTask(step);

    const hasWorked = random.chance(odds * book.strength ** 0.25);
    const outcome = hasWorked ? "booked" : "spoke";
    book.addTask({ ...step, done: due, outcome: task.kind === "call" ? outcome : null });
    book.moveProspect(prospect, hasWorked ? stage : "Lost", due);
    if (!hasWorked) return;
    last = due;
  }
  book.addWinSale(prospect, last, (prospect.expectedValue * random.pick([80, 90, 100, 100, 100, 110])) / 100);
}

export function addPipeline(firm, book, { prospects, sales }) {
  while (book.rows.prospects.length < prospects) addJourney(firm, book);
  // The rest are sales to existing clients, who never pass through the pipeline.
  while (book.rows.sales.length < sales) book.addSale(book.pastMoment(), randomProduct(firm.random));
}
