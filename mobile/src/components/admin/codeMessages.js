import { RESET_CODE_MINUTES } from "@fieldpace/rules/codes";
import { localDayOf } from "@fieldpace/rules/days";
import { dayText } from "../../utils/dateText";

export function expiryText(invite) {
  return dayText(localDayOf(invite.expiresAt));
}

export function inviteMessage(invite, organization) {
  return (
    `Join ${organization.name} on Fieldpace with the invite code ${invite.code}\n\n` +
    `In the app, choose "Create or join an organization". The code works once, and expires on ${expiryText(invite)}.`
  );
}

export function resetMessage(code, user) {
  return (
    `Your Fieldpace reset code is ${code}\n\n` +
    `In the app, choose "Forgot your password?" and enter it with ${user.email}. ` +
    `It works once, for ${RESET_CODE_MINUTES} minutes.`
  );
}
