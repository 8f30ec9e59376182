import { localDayOf, localTimeOn } from "@fieldpace/rules/days";
import { compareNames } from "@fieldpace/rules/order";
import { groupRows } from "@fieldpace/rules/rows";
import { nearDayText } from "../../utils/dateText";

export const OVERDUE = "overdue";
const UNDATED = "undated";
const TITLES = { [OVERDUE]: "Overdue", [UNDATED]: "No date" };

// Gives a task's section: a day, OVERDUE or UNDATED.
function sectionFinder(filter, today) {
  if (filter.order === "completed") return (task) => task.completedOn;

  const startOfToday = localTimeOn(today);
  return ({ dueAt }) => {
    if (!dueAt) return UNDATED;
    return filter.status === "open" && dueAt < startOfToday ? OVERDUE : localDayOf(dueAt);
  };
}

// One line for each day, owner and type. They go by name, so that the lines keep their places while tallies come and go.
export function mergeTallies(tallies, isPartial) {
  const keyed = tallies.map((task) => ({ task, id: `${task.completedOn} ${task.ownerId} ${task.activityTypeId}` }));

  const merged = [...groupRows(keyed, "id")].map(([id, group]) => ({
    kind: "tally",
    id,
    tally: group[0].task,
    count: group.length,
    isPartial
  }));
  return merged.sort((first, second) => compareNames(first.tally.title, second.tally.title));
}

// Turns sorted tasks into the lines of a list: each section's heading, one line for each person's tallies of a type,
// and its tasks. When more pages are to come, the last section's tallies are only those counted so far.
export function taskLines(tasks, { filter, today, hasMore }) {
  // A list of tallies alone shows each one. So does a list of calls with one outcome: it matters whom they were with.
  const isTallyLine = (line) => line.task.isTally && !filter.isTally && !filter.outcome;
  const sectionOf = sectionFinder(filter, today);
  const sections = groupRows(
    tasks.map((task) => ({ kind: "task", id: task.id, task, section: sectionOf(task) })),
    "section"
  );

  return [...sections].flatMap(([section, lines], index) => [
    { kind: "heading", id: section, title: TITLES[section] ?? nearDayText(section, today) },
    ...mergeTallies(
      lines.filter(isTallyLine).map((line) => line.task),
      hasMore && index === sections.size - 1
    ),
    ...lines.filter((line) => !isTallyLine(line))
  ]);
}
