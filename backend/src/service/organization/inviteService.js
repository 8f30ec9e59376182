import { canInvite, INVITE_DAYS, inviteStatus } from "@fieldpace/rules/codes";
import * as invites from "../../repository/organization/inviteRepository.js";
import { findTeams } from "../../repository/organization/listRepository.js";
import { makeCode } from "../../security/secrets.js";
import { daysAfter } from "../accounts/lifetimes.js";
import { forbidden, invalid, notFound } from "../errors.js";
import { requireLeader, writeAsLeader } from "./permissions.js";
import { requireKnownTeam } from "./teamService.js";

function withStatus(invite, time) {
  return { ...invite, status: inviteStatus(invite, time.toISOString()) };
}

async function insertWithNewCode(trx, invite) {
  return (await invites.insertInvite(trx, { ...invite, code: makeCode() })) ?? insertWithNewCode(trx, invite);
}

export async function listInvites({ db, now }, user) {
  requireLeader(user);
  const teams = await findTeams(db, user.orgId);
  const all = await invites.findInvites(db, user.orgId);
  return all.filter((invite) => canInvite(user, invite, teams)).map((invite) => withStatus(invite, now()));
}

export function addInvite(context, user, key, input) {
  const { orgId } = user;
  return writeAsLeader(context, user, key, async (trx, nextSeq, leader) => {
    const teams = await findTeams(trx, orgId);
    const existing = await invites.findInvite(trx, { id: input.id, orgId });
    if (!canInvite(leader, existing ?? input, teams)) {
      throw forbidden("A manager can invite only agents, to a team that they manage");
    }
    if (existing) return withStatus(existing, context.now());
    requireKnownTeam(teams, input.teamId);

    const createdAt = context.now();
    const expiresAt = daysAfter(createdAt, INVITE_DAYS);
    const invite = await insertWithNewCode(trx, { ...input, orgId, createdBy: user.id, createdAt, expiresAt });
    return withStatus(invite, createdAt);
  });
}

export function revokeInvite(context, user, key, code) {
  return writeAsLeader(context, user, key, async (trx, nextSeq, leader) => {
    const teams = await findTeams(trx, user.orgId);
    const invite = await invites.findInvite(trx, { code, orgId: user.orgId });
    if (!invite || !canInvite(leader, invite, teams)) throw notFound("There is no such invite");
    if (invite.usedBy) throw invalid({ inviteCode: "This code has already been used" });
    await invites.revokeInvites(trx, { code }, context.now());
  });
}
