import { isLeader } from "@fieldpace/rules/access";
import { canInvite, INVITE_DAYS } from "@fieldpace/rules/codes";
import {
  findInvite,
  findInvites,
  insertInvite,
  revokeInvites
} from "../../repository/organization/inviteRepository.js";
import { findTeams } from "../../repository/organization/listRepository.js";
import { writeInOrganization } from "../../repository/orgWrite.js";
import { makeCode } from "../../security/secrets.js";
import { daysAfter } from "../accounts/lifetimes.js";
import { forbidden, invalid, notFound } from "../errors.js";
import { requireKnownTeam } from "./teamService.js";

function requireLeader(user) {
  if (!isLeader(user)) throw forbidden("Only managers and admins can invite people");
}

async function insertWithNewCode(trx, invite) {
  return (await insertInvite(trx, { ...invite, code: makeCode() })) ?? insertWithNewCode(trx, invite);
}

export async function listInvites({ db }, user) {
  requireLeader(user);
  const teams = await findTeams(db, user.orgId);
  const invites = await findInvites(db, user.orgId);
  return invites.filter((invite) => canInvite(user, invite, teams));
}

export function addInvite({ db, now }, user, input) {
  requireLeader(user);
  return writeInOrganization(db, user.orgId, async (trx) => {
    const teams = await findTeams(trx, user.orgId);
    if (!canInvite(user, input, teams)) throw forbidden("A manager can invite only agents, to a team that they manage");
    requireKnownTeam(teams, input.teamId);

    const createdAt = now();
    const expiresAt = daysAfter(createdAt, INVITE_DAYS);
    return insertWithNewCode(trx, { ...input, orgId: user.orgId, createdBy: user.id, createdAt, expiresAt });
  });
}

export function revokeInvite({ db, now }, user, code) {
  requireLeader(user);
  return writeInOrganization(db, user.orgId, async (trx) => {
    const teams = await findTeams(trx, user.orgId);
    const invite = await findInvite(trx, { code, orgId: user.orgId });
    if (!invite || !canInvite(user, invite, teams)) throw notFound("There is no such invite");
    if (invite.usedBy) throw invalid({ code: "This code has already been used" });
    await revokeInvites(trx, { code }, now());
  });
}
