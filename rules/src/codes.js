import { managesTeam } from "./access.js";

// Invite codes and password reset codes.

export const CODE_LENGTH = 8;
export const INVITE_DAYS = 7;
export const RESET_CODE_MINUTES = 60;

// "open", "used", "revoked" or "expired", at an ISO time.
export function inviteStatus(invite, time) {
  if (invite.usedBy) return "used";
  if (invite.revokedAt) return "revoked";
  return invite.expiresAt > time ? "open" : "expired";
}

// Whether this user may make, see and revoke such an invite. A manager invites agents, to their own teams.
export function canInvite(user, { role, teamId }, teams) {
  if (user.role === "admin") return true;
  if (user.role !== "manager" || role !== "agent") return false;
  return managesTeam(user, teamId, teams);
}
