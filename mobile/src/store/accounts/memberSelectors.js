import { isLeader } from "@fieldpace/rules/access";
import { canInvite } from "@fieldpace/rules/codes";
import { createSelector } from "@reduxjs/toolkit";
import { selectMe, selectTeams, selectUsers } from "../records/organizationSelectors";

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
