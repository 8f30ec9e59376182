import { createSelector } from "@reduxjs/toolkit";
import { selectMe, selectOrganization, selectOverseenUsers } from "../records/organizationSelectors";
import { selectReportScopes } from "../reports/scopeSelectors";

export const selectOwnerOptions = createSelector([selectMe, selectOverseenUsers], (me, overseen) => [
  { value: me.id, label: "Me" },
  ...overseen.filter((user) => user.active).map(({ id, name, email }) => ({ value: id, label: name, detail: email }))
]);

// The first is all that the user may export. A manager's team leaves out the manager, so they get one more scope.
export const selectExportScopes = createSelector(
  [selectMe, selectOrganization, selectReportScopes],
  (me, organization, scopes) => {
    if (me.role !== "manager" || scopes.length === 1) return [...scopes];
    return [{ value: null, label: "My team and me", name: organization.name }, ...scopes];
  }
);
