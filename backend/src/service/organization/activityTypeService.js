import { findActivityTypes, saveActivityType } from "../../repository/organization/listRepository.js";
import { invalid } from "../errors.js";
import { refreshGoalStatuses } from "../goals/goalStatusService.js";
import { requireEntry, requirePlaceInList, requireSaved, rowsToRenumber, withEntryInPlace } from "./listRules.js";
import { writeAsAdmin } from "./permissions.js";

const NOUN = "activity type";

async function storeActivityType({ trx, nextSeq }, types, type) {
  requirePlaceInList(types, type, NOUN);
  const arranged = withEntryInPlace(types, type);
  if (arranged.every(({ archived }) => archived)) throw invalid({ archived: "At least one activity type must remain" });

  const rows = rowsToRenumber(arranged, type);
  for (const row of rows) requireSaved(await saveActivityType(trx, { ...row, seq: nextSeq() }));
  return rows.find(({ id }) => id === type.id);
}

export function listActivityTypes({ db }, user) {
  return findActivityTypes(db, user.orgId);
}

export function addActivityType(context, user, key, input) {
  return writeAsAdmin(context, user, key, async (write) => {
    const types = await findActivityTypes(write.trx, user.orgId);
    const defaults = { countsAsActivity: true, kind: null, order: types.length, archived: false };
    const type = { ...defaults, ...input, orgId: user.orgId };
    return types.find(({ id }) => id === type.id) ?? storeActivityType(write, types, type);
  });
}

export function editActivityType(context, user, key, id, changes) {
  return writeAsAdmin(context, user, key, async (write) => {
    const types = await findActivityTypes(write.trx, user.orgId);
    const before = requireEntry(types, id, NOUN);
    const type = await storeActivityType(write, types, { ...before, ...changes });
    // A goal with no type of its own counts every type that counts as activity.
    if (type.countsAsActivity !== before.countsAsActivity) {
      await refreshGoalStatuses(write, { orgId: user.orgId });
    }
    return type;
  });
}
