import { demoEmail } from "./logins.js";
import { FIRST_NAMES, LAST_NAMES } from "./words.js";

const AGENTS_A_TEAM = 10;
const TEAM_NAMES = ["Downtown", "Lakeside"];
const MANAGER_NAMES = ["Dana Whitfield", "Marcus Bell"];

// Strength scales how much an agent does and how often it works out. Goals are set for a strength of 1.
// An agent who `isPunctual` lets nothing slip, and one who `isAway` has logged nothing for a few workdays.
const AGENTS = [
  { name: "Priya Raman", strength: 1.05, isPunctual: true },
  { name: "Tomás Herrera", strength: 1.3 },
  { name: "Grace Okafor", strength: 1.25 },
  { name: "Hannah Weiss", strength: 0.95 },
  { name: "Ben Sorensen", strength: 0.65 },
  { name: "Andre Coleman", strength: 1.1 },
  { name: "Mina Choi", strength: 0.9 },
  { name: "Owen Gallagher", strength: 0.7 },
  { name: "Theo Lindgren", strength: 0.7, isAway: true }
];

const ACTIVITY_TYPES = { call: "Call", meeting: "Meeting", followUp: "Follow-up", referral: "Referral" };
const STAGES = { New: "open", Contacted: "open", "Fact-find": "open", Proposal: "open", Won: "won", Lost: "lost" };

export function randomName(random) {
  return `${random.pick(FIRST_NAMES)} ${random.pick(LAST_NAMES)}`;
}

// The organization, its people and its lists. `types` is by kind, and `stages` by name.
export function makeOrganization({ random, timeline }, { agentCount, passwordHash }) {
  const createdAt = timeline.timeOn(timeline.firstDay, 7);
  const organization = { id: random.id(), name: "Larkspur Financial", currency: "USD", createdAt };
  const row = (fields) => ({ id: random.id(), orgId: organization.id, ...fields });
  const user = (role, index, name = randomName(random), teamId = null) =>
    row({ role, name, teamId, email: demoEmail(role, index), passwordHash, timeZone: timeline.timeZone });

  const teamCount = Math.max(TEAM_NAMES.length, Math.ceil(agentCount / AGENTS_A_TEAM));
  const managers = Array.from({ length: teamCount }, (_, index) => user("manager", index, MANAGER_NAMES[index]));
  const teams = managers.map(({ id }, index) =>
    row({ name: TEAM_NAMES[index] ?? `Branch ${index + 1}`, managerIds: [id] })
  );

  const agents = Array.from({ length: agentCount }, (_, index) => {
    const { name, ...habits } = AGENTS[index] ?? { strength: random.between(60, 135) / 100 };
    const teamIndex = index % teamCount;
    return { user: user("agent", index, name, teams[teamIndex].id), manager: managers[teamIndex], ...habits };
  });

  return {
    organization,
    admin: user("admin", 0, "Helen Marchetti"),
    managers,
    teams,
    agents,
    types: Object.fromEntries(
      Object.entries(ACTIVITY_TYPES).map(([kind, name], order) => [kind, row({ name, kind, order })])
    ),
    stages: Object.fromEntries(Object.entries(STAGES).map(([name, kind], order) => [name, row({ name, kind, order })]))
  };
}
