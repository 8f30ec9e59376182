import { isLeader } from "@fieldpace/rules/access";
import { createSelector } from "@reduxjs/toolkit";
import { personOption } from "../../utils/options";
import { selectMe, selectOverseenUsers, selectTeams } from "../records/organizationSelectors";

// A scope is an option for a choice dialog, whose `value` the server takes. `name` is its name in print, and `filter`
// selects the same people's records in a list.

export function personScope(user) {
  return {
    ...personOption(user),
    value: `user:${user.id}`,
    name: user.name,
    isTeam: false,
    filter: { ownerId: user.id }
  };
}

function groupScope(value, label, name) {
  return { value, label, name, isTeam: true, filter: { scope: value } };
}

// Everyone whom the user oversees, and then each team where that is a narrower choice.
export const selectTeamScopes = createSelector([selectMe, selectTeams], (me, teams) => {
  if (!isLeader(me)) return [];

  const scopeOf = (team) => ({
    ...groupScope(`team:${team.id}`, team.name, team.name),
    detail: "Team",
    teamId: team.id
  });
  if (me.role === "admin") return [groupScope("team", "Whole firm", "Whole firm"), ...teams.map(scopeOf)];

  const managed = teams.filter((team) => team.managerIds.includes(me.id));
  const allManaged = groupScope("team", "Team", managed.map((team) => team.name).join(", ") || "Team");
  return managed.length > 1 ? [{ ...allManaged, label: "My teams" }, ...managed.map(scopeOf)] : [allManaged];
});

// The first is the one that Reports opens on.
export const selectReportScopes = createSelector(
  [selectMe, selectTeamScopes, selectOverseenUsers],
  (me, teamScopes, overseen) => {
    const myScope = { ...personScope(me), label: "Me" };
    return overseen.length === 0 ? [myScope] : [...teamScopes, myScope, ...overseen.map(personScope)];
  }
);
