import { createSelector } from "@reduxjs/toolkit";
import { selectMyId } from "../session/sessionSlice";
import { selectMe, selectOverseenUsers, selectUsersById } from "./organizationSelectors";

// The people whom the server takes "team" or "team:ID" to mean. An admin's firm includes the admin.
export const selectIdsInScope = createSelector(
  [selectMe, selectOverseenUsers, (state, scope) => scope],
  (me, overseen, scope) => {
    const people = me?.role === "admin" ? [me, ...overseen] : overseen;
    return people.filter(({ teamId }) => scope === "team" || scope === `team:${teamId}`).map(({ id }) => id);
  }
);

// Someone who has left can be given nothing new, so what is added among their records starts as the user's own.
export function selectOwnerOfNewRecord(state, wantedId) {
  return selectUsersById(state)[wantedId]?.active ? wantedId : selectMyId(state);
}
