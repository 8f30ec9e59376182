import { USER_FIELDS } from "../../dto/organizationFields.js";
import { ownersDayOf } from "../ownersDaySql.js";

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

export function findTeamMemberIds(db, team) {
  return db("users").where({ orgId: team.orgId, teamId: team.id }).pluck("id");
}

export async function findOwnersDay(db, ownerId, time) {
  const { day } = await db("users")
    .where({ id: ownerId })
    .first(db.raw(`${ownersDayOf("?::timestamptz")} as day`, [time]));
  return day;
}
