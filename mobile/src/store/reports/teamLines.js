import { groupRows } from "@fieldpace/rules/rows";

const HEADINGS = {
  attention: { title: "Needs attention" },
  onPace: { title: "On pace", note: "in most of their goals" },
  noGoals: { title: "No running goals" },
  leaders: { title: "Managers and admins" }
};

export function sectionOf({ role, needsAttention, goalCount }) {
  if (role !== "agent") return "leaders";
  if (needsAttention) return "attention";
  return goalCount > 0 ? "onPace" : "noGoals";
}

function underHeading(heading, lines) {
  return lines.length > 0 ? [{ kind: "heading", id: heading.title, ...heading }, ...lines] : [];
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
    ...Object.entries(HEADINGS).flatMap(([section, heading]) => underHeading(heading, sections.get(section) ?? [])),
    ...underHeading({ title: "Deactivated" }, leaverLines)
  ];
}
