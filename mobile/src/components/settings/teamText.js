export function namesText(records) {
  return records.map(({ name }) => name).join(", ");
}

export function teamNameText(teamId, teams) {
  return teams.find((team) => team.id === teamId)?.name ?? "No team";
}

export function teamsManagedBy(user, teams) {
  return teams.filter((team) => team.managerIds.includes(user.id));
}

// Where someone stands in the organization: "North office", or "Manages North office, Harbor".
export function placementText(user, teams) {
  const managed = teamsManagedBy(user, teams);
  if (managed.length > 0) return `Manages ${namesText(managed)}`;
  if (user.role === "admin") return "Oversees everyone";
  return user.role === "manager" ? "Manages no team yet" : teamNameText(user.teamId, teams);
}
