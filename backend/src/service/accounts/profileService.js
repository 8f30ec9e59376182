import { findUser, updateUser } from "../../repository/accounts/userRepository.js";
import { writeInOrganization } from "../../repository/orgWrite.js";
import { requireKnownTimeZone } from "./timeZones.js";

export function readProfile({ db }, user) {
  return findUser(db, { id: user.id });
}

export async function editProfile({ db }, user, changes) {
  if (changes.timeZone) await requireKnownTimeZone(db, changes.timeZone);
  return writeInOrganization(db, user.orgId, (trx, nextSeq) =>
    updateUser(trx, user.id, { ...changes, seq: nextSeq() })
  );
}
