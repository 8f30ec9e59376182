import { actsFor } from "@fieldpace/rules/access";
import { dayTotalsQuery, goalListQuery } from "@fieldpace/rules/validation/goal";
import { goalDto } from "../../dto/goalDto.js";
import { findDayTotals } from "../../repository/goals/dayTotalsRepository.js";
import { readGoals } from "../../repository/goals/goalRepository.js";
import { findOwnersDay } from "../../repository/tasks/taskRepository.js";
import { notFound, parseInput } from "../errors.js";
import { presentPage } from "../records/pages.js";
import { ownerIdsFor } from "../records/scope.js";

export async function listGoals({ db }, user, query) {
  const filter = parseInput(goalListQuery, query);
  const ownerIds = await ownerIdsFor(db, user, filter);
  return presentPage(await readGoals(db, ownerIds, filter), goalDto);
}

// `today` is the owner's, since a phone in another zone cannot work it out.
export async function readDayTotals({ db, now }, user, query) {
  const { id, from, to } = parseInput(dayTotalsQuery, query);
  if (!actsFor(user, id)) throw notFound("This person does not exist, or is not yours to oversee");

  return { today: await findOwnersDay(db, id, now()), dayTotals: await findDayTotals(db, id, { from, to }) };
}
