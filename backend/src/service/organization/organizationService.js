import {
  findOrganization,
  hasAmounts,
  updateOrganization
} from "../../repository/organization/organizationRepository.js";
import { invalid } from "../errors.js";
import { writeAsAdmin } from "./permissions.js";

export function readOrganization({ db }, user) {
  return findOrganization(db, user.orgId);
}

export function editOrganization(context, user, key, changes) {
  return writeAsAdmin(context, user, key, async ({ trx, nextSeq }) => {
    const { currency } = await findOrganization(trx, user.orgId);
    if (changes.currency && changes.currency !== currency && (await hasAmounts(trx, user.orgId))) {
      throw invalid({ currency: `Amounts have been entered in ${currency}, so the currency can no longer change` });
    }
    return updateOrganization(trx, user.orgId, { ...changes, seq: nextSeq() });
  });
}
