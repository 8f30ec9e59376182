// What everyone in an organization may read of it. A column that is not named here never leaves the server.
export const ORGANIZATION_FIELDS = ["id", "name", "currency", "weekStart", "createdAt"];
export const TEAM_FIELDS = ["id", "orgId", "name", "managerIds"];
export const ACTIVITY_TYPE_FIELDS = ["id", "orgId", "name", "countsAsActivity", "kind", "order", "archived"];
export const STAGE_FIELDS = ["id", "orgId", "name", "order", "kind", "archived"];
export const USER_FIELDS = [
  "id",
  "orgId",
  "teamId",
  "name",
  "email",
  "role",
  "active",
  "timeZone",
  "workdays",
  "mutedNotifications"
];
