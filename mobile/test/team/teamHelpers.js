import { openApp } from "../support/phones";

// Opens Team on the leader's phone, and taps on from there.
export async function openTeam(leader, ...controls) {
  const phone = await openApp(leader);
  for (const control of ["Team", ...controls]) await phone.tap(control);
  return phone;
}
