import { USER_FIELDS } from "../../dto/organizationFields.js";

export function findUser(db, where) {
  return db("users").where(where).first(USER_FIELDS);
}

export function findUsers(db, where) {
  return db("users").where(where).select(USER_FIELDS).orderBy(["name", "id"]);
}

export function findCredentials(db, where) {
  return db("users").where(where).first("id", "passwordHash");
}

// Holds off any other change of the user's password until the transaction ends.
export function lockUser(trx, where) {
  return findUser(trx, where).forNoKeyUpdate();
}

// Gives nothing when the email is taken.
export async function insertUser(db, user) {
  const [saved] = await db("users").insert(user).onConflict("email").ignore().returning(USER_FIELDS);
  return saved;
}

export async function updateUser(db, id, changes) {
  const [saved] = await db("users").where({ id }).update(changes, USER_FIELDS);
  return saved;
}

export function findTimeZoneNames(db) {
  return db("pg_timezone_names").pluck("name");
}
