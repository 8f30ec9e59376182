import { isLeader } from "@fieldpace/rules/access";
import { findUsers } from "../../repository/accounts/userRepository.js";
import { findTeams, saveTeam } from "../../repository/organization/listRepository.js";
import { rememberOversight } from "../../repository/records/oversightRepository.js";
import { invalid } from "../errors.js";
import { requireEntry, requirePlaceInList, requireSaved } from "./listRules.js";
import { writeAsAdmin } from "./permissions.js";

const NOUN = "team";

async function storeTeam({ trx, nextSeq }, teams, team) {
  requirePlaceInList(teams, team, NOUN);
  const leaders = (await findUsers(trx, { orgId: team.orgId })).filter(isLeader);
  if (!team.managerIds.every((id) => leaders.some((leader) => leader.id === id))) {
    throw invalid({ managerIds: "Only this organization's managers and admins can manage a team" });
  }
  requireSaved(await saveTeam(trx, { ...team, seq: nextSeq() }));
  return team;
}

export function listTeams({ db }, user) {
  return findTeams(db, user.orgId);
}

export function addTeam(context, user, key, input) {
  return writeAsAdmin(context, user, key, async (write) => {
    const teams = await findTeams(write.trx, user.orgId);
    const team = { orgId: user.orgId, managerIds: [], ...input };
    return teams.find(({ id }) => id === team.id) ?? storeTeam(write, teams, team);
  });
}

export function editTeam(context, user, key, id, changes) {
  return writeAsAdmin(context, user, key, async (write) => {
    const teams = await findTeams(write.trx, user.orgId);
    await rememberOversight(write.trx, user.orgId);
    return storeTeam(write, teams, { ...requireEntry(teams, id, NOUN), ...changes });
  });
}

export function requireKnownTeam(teams, teamId) {
  if (teamId && !teams.some((team) => team.id === teamId)) throw invalid({ teamId: "There is no such team" });
}

export async function addManagerToTeam({ trx, nextSeq }, manager) {
  const team = requireEntry(await findTeams(trx, manager.orgId), manager.teamId, NOUN);
  await saveTeam(trx, { ...team, managerIds: [...team.managerIds, manager.id], seq: nextSeq() });
}

export async function removeManagerFromTeams({ trx, nextSeq }, manager) {
  const teams = await findTeams(trx, manager.orgId);
  for (const team of teams.filter(({ managerIds }) => managerIds.includes(manager.id))) {
    await saveTeam(trx, { ...team, managerIds: team.managerIds.filter((id) => id !== manager.id), seq: nextSeq() });
  }
}
