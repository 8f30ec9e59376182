import { ROLES } from "@fieldpace/rules/validation/organization";
import { deleteResetCodes } from "../../repository/accounts/resetCodeRepository.js";
import { findUser, findUsers, updateUser } from "../../repository/accounts/userRepository.js";
import { deleteDevicesOfUser } from "../../repository/notifications/deviceRepository.js";
import { revokeInvites } from "../../repository/organization/inviteRepository.js";
import { findTeams } from "../../repository/organization/listRepository.js";
import { rememberOversight } from "../../repository/records/oversightRepository.js";
import { invalid, notFound } from "../errors.js";
import { writeAsAdmin } from "./permissions.js";
import { removeManagerFromTeams, requireKnownTeam } from "./teamService.js";

// Checked after the change and under the organization's lock, so two admins cannot each remove the other.
async function requireAnAdminLeft(trx, member) {
  if (await findUser(trx, { orgId: member.orgId, role: "admin", active: true })) return;
  const field = member.active ? "role" : "active";
  throw invalid({ [field]: "An organization needs an active admin. Make someone else an admin first." });
}

// Someone who loses a role must not win it back with a code that they made beforehand.
async function withdrawCodesMadeBy({ trx, now }, member) {
  await revokeInvites(trx, { orgId: member.orgId, createdBy: member.id }, now);
  await deleteResetCodes(trx, { issuedBy: member.id });
}

export function listMembers({ db }, user) {
  return findUsers(db, { orgId: user.orgId });
}

export function editMembership(context, user, key, id, changes) {
  return writeAsAdmin(context, user, key, async (write) => {
    const { trx, nextSeq } = write;
    const before = await findUser(trx, { id, orgId: user.orgId });
    if (!before) throw notFound("There is no such user");
    requireKnownTeam(await findTeams(trx, user.orgId), changes.teamId);

    await rememberOversight(trx, user.orgId);
    const member = await updateUser(trx, id, { ...changes, seq: nextSeq() });
    await requireAnAdminLeft(trx, member);

    const isDemoted = ROLES.indexOf(member.role) < ROLES.indexOf(before.role);
    if (isDemoted || !member.active) await withdrawCodesMadeBy(write, member);
    if (member.role === "agent") await removeManagerFromTeams(write, member);
    // A leaver's sign-ins stay, so that their phone is told "deactivated" and clears itself.
    if (!member.active) await deleteDevicesOfUser(trx, id);
    return member;
  });
}
