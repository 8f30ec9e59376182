export function findRecipient(db, id) {
  return db("users").where({ id }).first("orgId", "active", "mutedNotifications");
}
