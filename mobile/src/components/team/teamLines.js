import { groupRows } from "@fieldpace/rules/rows";

const SECTION_TITLES = {
  attention: "Needs attention",
  onPace: "On pace",
  noGoals: "No running goals",
  leaders: "Managers and admins"
};

export function sectionOf({ role, needsAttention, goalCount }) {
  if (role !== "agent") return "leaders";
  if (needsAttention) return "attention";
  return goalCount > 0 ? "onPace" : "noGoals";
}

function underHeading(title, lines) {
  return lines.length > 0 ? [{ kind: "heading", id: title, title }, ...lines] : [];
}

// The Team list: the overview's people under their headings, in the server's order, and then those who have left.
export function teamLines(people, leavers) {
  const memberLines = people.map((person) => ({
    kind: "member",
    id: person.userId,
    section: sectionOf(person),
    person
  }));
  const leaverLines = leavers.map((user) => ({ kind: "leaver", id: user.id, user }));
  const sections = groupRows(memberLines, "section");

  return [
    ...Object.entries(SECTION_TITLES).flatMap(([section, title]) => underHeading(title, sections.get(section) ?? [])),
    ...underHeading("Deactivated", leaverLines)
  ];
}
