import { openAppAt } from "../support/steps";

// Opens Team on the leader's phone, and taps on from there.
export function openTeam(leader, ...controls) {
  return openAppAt(leader, "Team", ...controls);
}
