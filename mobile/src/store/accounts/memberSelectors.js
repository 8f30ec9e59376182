import { isLeader } from "@fieldpace/rules/access";
import { canInvite } from "@fieldpace/rules/codes";
import { groupRows } from "@fieldpace/rules/rows";
import { createSelector } from "@reduxjs/toolkit";
import { selectMe, selectOverseenUsers, selectTeams, selectUsers } from "../records/organizationSelectors";

export const selectActiveAgents = createSelector([selectUsers], (users) =>
  users.filter((user) => user.active && !isLeader(user))
);

export const selectActiveLeaders = createSelector([selectUsers], (users) =>
  users.filter((user) => user.active && isLeader(user))
);

export const selectTeamsToInviteTo = createSelector([selectMe, selectTeams], (me, teams) =>
  teams.filter((team) => canInvite(me, { role: "agent", teamId: team.id }, teams))
);

export function selectMayInvite(state) {
  return selectMe(state).role === "admin" || selectTeamsToInviteTo(state).length > 0;
}

// Team by team and by name, an order that does not change while a manager works through it.
export const selectOverseenAgents = createSelector([selectOverseenUsers], (users) => {
  const agents = users.filter((user) => user.active && user.role === "agent");
  return [...groupRows(agents, "teamId").values()].flat();
});
