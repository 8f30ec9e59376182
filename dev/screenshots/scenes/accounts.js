import { failing, inSettings, offline, tapping } from "../steps.js";

const SIGN_UP = "Create or join an organization";

export default [
  { name: "sign-in" },
  {
    name: "sign-in-offline",
    async show(app) {
      await app.goOffline();
      await app.type("Email", "dana@example.com");
      await app.type("Password", "any password");
      await app.tap("Sign in");
    }
  },
  { name: "join-errors", show: tapping(SIGN_UP, "Join organization") },
  { name: "new-organization", show: tapping(SIGN_UP, "New organization") },
  { name: "currency", show: tapping(SIGN_UP, "New organization", /^Currency: /) },
  { name: "forgotten-password", show: tapping("Forgot your password?") },
  { name: "settings", as: "agent", show: inSettings() },
  { name: "settings-admin", as: "admin", height: 1040, show: inSettings() },
  { name: "sign-out-offline", as: "manager", show: offline(inSettings("Sign out")) },
  { name: "profile", as: "agent", show: inSettings("Profile and workdays") },
  { name: "profile-editor", as: "agent", show: inSettings("Profile and workdays", "Edit") },
  { name: "password-offline", as: "agent", show: offline(inSettings("Change password", "Save password")) },
  { name: "organization", as: "admin", show: inSettings("Organization") },
  { name: "users", as: "admin", show: inSettings("Users and roles") },
  { name: "user", as: "admin", show: inSettings("Users and roles", "Agent") },
  { name: "user-editor", as: "admin", show: inSettings("Users and roles", "Agent", "Edit") },
  { name: "deactivate", as: "admin", show: inSettings("Users and roles", "Agent", "Deactivate") },
  { name: "reset-code", as: "admin", show: inSettings("Users and roles", "Agent", "Make a password reset code") },
  { name: "teams", as: "admin", show: inSettings("Teams") },
  { name: "teams-empty", as: "newcomer", show: inSettings("Teams") },
  { name: "team-editor", as: "admin", show: inSettings("Teams", /managed by/) },
  { name: "activity-types", as: "admin", show: inSettings("Activity types") },
  { name: "activity-type-editor", as: "admin", show: inSettings("Activity types", "Meeting") },
  { name: "stages-reorder", as: "admin", show: inSettings("Pipeline stages", "Reorder") },
  { name: "stage-editor", as: "admin", show: inSettings("Pipeline stages", "Proposal") },
  { name: "invites-empty", as: "newcomer", show: inSettings("Invite codes") },
  { name: "invites-offline", as: "newcomer", show: offline(inSettings("Invite codes")) },
  { name: "invites-failing", as: "newcomer", show: failing("/invites", inSettings("Invite codes")) },
  { name: "new-invite", as: "admin", show: inSettings("Invite codes", "New invite code") },
  { name: "invites", as: "manager", show: inSettings("Invite codes", "New invite code", "Create code", "Done") },
  {
    name: "revoke-invite",
    as: "newcomer",
    show: inSettings("Invite codes", "New invite code", "Create code", "Done", /^Revoke /)
  }
];
