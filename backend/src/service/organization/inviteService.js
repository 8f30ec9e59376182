import { canInvite, INVITE_DAYS, inviteStatus } from "@fieldpace/rules/codes";
import { timeAfter } from "@fieldpace/rules/times";
import {
  findInvite,
  findInvites,
  insertInvite,
  revokeInvites
} from "../../repository/organization/inviteRepository.js";
import { findTeams } from "../../repository/organization/listRepository.js";
import { makeCode } from "../../security/secrets.js";
import { forbidden, invalid, notFound } from "../errors.js";
import { requireLeader, writeAsLeader } from "./permissions.js";
import { requireKnownTeam } from "./teamService.js";

function withStatus(invite, time) {
  return { ...invite, status: inviteStatus(invite, time) };
}

async function insertWithNewCode(trx, invite) {
  return (await insertInvite(trx, { ...invite, code: makeCode() })) ?? insertWithNewCode(trx, invite);
}

export async function listInvites({ db, now }, user) {
  requireLeader(user);
  const teams = await findTeams(db, user.orgId);
  const time = now().toISOString();
  const all = await findInvites(db, user.orgId);
  return all.filter((invite) => canInvite(user, invite, teams)).map((invite) => withStatus(invite, time));
}

export function addInvite(context, user, key, input) {
  const { orgId } = user;
  return writeAsLeader(context, user, key, async ({ trx, now, user: leader }) => {
    const teams = await findTeams(trx, orgId);
    const existing = await findInvite(trx, { id: input.id, orgId });
    if (!canInvite(leader, existing ?? input, teams)) {
      throw forbidden("A manager can invite only agents, to a team that they manage");
    }
    if (existing) return withStatus(existing, now);
    requireKnownTeam(teams, input.teamId);

    const expiresAt = timeAfter(now, { days: INVITE_DAYS });
    const invite = await insertWithNewCode(trx, { ...input, orgId, createdBy: user.id, createdAt: now, expiresAt });
    return withStatus(invite, now);
  });
}

export function revokeInvite(context, user, key, code) {
  return writeAsLeader(context, user, key, async ({ trx, now, user: leader }) => {
    const teams = await findTeams(trx, user.orgId);
    const invite = await findInvite(trx, { code, orgId: user.orgId });
    if (!invite || !canInvite(leader, invite, teams)) throw notFound("There is no such invite");
    if (invite.usedBy) throw invalid({ inviteCode: "This code has already been used" });
    await revokeInvites(trx, { code }, now);
  });
}
