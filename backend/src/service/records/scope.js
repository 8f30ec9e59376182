import { actsFor, isLeader } from "@fieldpace/rules/access";
import { findTeamMemberIds } from "../../repository/accounts/userRepository.js";
import { findRow } from "../../repository/records/recordRepository.js";
import { forbidden, notFound } from "../errors.js";

// An admin oversees everyone, so the firm's figures include their own.
function overseenBy(user) {
  if (!isLeader(user)) throw forbidden("Only managers and admins can see a team");
  return user.role === "admin" ? idsActedFor(user) : user.overseenIds;
}

async function overseenInTeam(db, user, teamId) {
  const overseenIds = overseenBy(user);
  const team = await findRow(db, "teams", user.orgId, teamId);
  if (!team) throw notFound("This team does not exist");
  if (user.role !== "admin" && !team.managerIds.includes(user.id)) throw forbidden("You do not manage this team");

  const memberIds = await findTeamMemberIds(db, team);
  return memberIds.filter((id) => overseenIds.includes(id));
}

async function idsInScope(db, user, scope) {
  if (scope === "me") return [user.id];
  if (scope === "team") return overseenBy(user);

  const [kind, id] = scope.split(":");
  if (kind === "team") return overseenInTeam(db, user, id);
  if (!actsFor(user, id)) throw forbidden("You do not oversee this person");
  return [id];
}

// The user and everyone whom they oversee: the people whose records they see in full.
export function idsActedFor(user) {
  return [user.id, ...user.overseenIds];
}

// Those of `idsActedFor` that a list or report asks for. Both filters are optional.
export async function ownerIdsFor(db, user, { ownerId, scope }) {
  const ids = scope ? await idsInScope(db, user, scope) : idsActedFor(user);
  return ownerId ? ids.filter((id) => id === ownerId) : ids;
}
