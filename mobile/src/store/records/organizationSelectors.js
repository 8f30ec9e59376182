import { oversees } from "@fieldpace/rules/access";
import { compareNames } from "@fieldpace/rules/order";
import { createSelector } from "@reduxjs/toolkit";
import { selectAccount, selectMyId } from "../session/sessionSlice";
import { listBuckets } from "./buckets";

// The lists include deactivated users and archived stages and types, since old records still name them.

const byName = (first, second) => compareNames(first.name, second.name);
const byOrder = (first, second) => first.order - second.order;
const indexById = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

function sortedRows(collection, compare) {
  return createSelector([(state) => state.records.collections[collection]], (rows) => listBuckets(rows).sort(compare));
}

const selectPulledOrganizations = sortedRows("organizations", byName);
const selectPulledUsers = sortedRows("users", byName);

export const selectTeams = sortedRows("teams", byName);
export const selectStages = sortedRows("stages", byOrder);
export const selectActivityTypes = sortedRows("activityTypes", byOrder);

export const selectUsers = createSelector([selectPulledUsers, selectAccount], (users, account) => {
  const lacksMe = account && !users.some((user) => user.id === account.user.id);
  return lacksMe ? [account.user, ...users] : [...users];
});

export const selectUsersById = createSelector([selectUsers], indexById);
export const selectStagesById = createSelector([selectStages], indexById);
export const selectActivityTypesById = createSelector([selectActivityTypes], indexById);

export function selectMe(state) {
  return selectUsersById(state)[selectMyId(state)];
}

export function selectOrganization(state) {
  return selectPulledOrganizations(state)[0] ?? selectAccount(state)?.organization;
}

export function selectCurrency(state) {
  return selectOrganization(state)?.currency;
}

export const selectOverseenUsers = createSelector([selectMe, selectUsers, selectTeams], (me, users, teams) =>
  users.filter((user) => oversees(me, user, teams))
);

export const selectViewer = createSelector([selectMe, selectOverseenUsers], (me, overseen) => ({
  ...me,
  overseenIds: overseen.map((user) => user.id)
}));
