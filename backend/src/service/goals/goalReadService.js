import { actsFor } from "@fieldpace/rules/access";
import { goalDto } from "../../dto/goalDto.js";
import { findOwnersDay } from "../../repository/accounts/userRepository.js";
import { findDayTotals } from "../../repository/goals/dayTotalsRepository.js";
import { readGoals } from "../../repository/goals/goalRepository.js";
import { notFound } from "../errors.js";
import { presentPage } from "../records/pages.js";
import { ownerIdsFor } from "../records/scope.js";

export async function listGoals({ db }, user, filter) {
  const ownerIds = await ownerIdsFor(db, user, filter);
  return presentPage(await readGoals(db, ownerIds, filter), goalDto);
}

// `today` is the owner's, since a phone in another zone cannot work it out.
export async function readDayTotals({ db, now }, user, id, period) {
  if (!actsFor(user, id)) throw notFound("This person does not exist, or is not yours to oversee");

  return { today: await findOwnersDay(db, id, now()), dayTotals: await findDayTotals(db, id, period) };
}
