import { findUser, updateUser } from "../../repository/accounts/userRepository.js";
import { writeOnce } from "../records/writes.js";
import { requireKnownTimeZone } from "./timeZones.js";

export function readProfile({ db }, user) {
  return findUser(db, { id: user.id });
}

export async function editProfile(context, user, key, changes) {
  if (changes.timeZone) await requireKnownTimeZone(context.db, changes.timeZone);
  return writeOnce(context, user, key, ({ trx, nextSeq }) => updateUser(trx, user.id, { ...changes, seq: nextSeq() }));
}
