import { callServer } from "../server/serverThunks";

// Changes the entry with this id or, with no id, adds one.
function saveEntry(path, id, data) {
  return callServer(id ? { method: "patch", url: `${path}/${id}`, data } : { method: "post", url: path, data });
}

export function saveOrganization(changes) {
  return callServer({ method: "patch", url: "/organization", data: changes });
}

export function saveMembership(userId, changes) {
  return saveEntry("/users", userId, changes);
}

export function saveActivityType(id, fields) {
  return saveEntry("/activity-types", id, fields);
}

export function saveStage(id, fields) {
  return saveEntry("/stages", id, fields);
}

// Moves only the agents who were added or taken off, so that one who joined meanwhile stays.
export function saveTeam(id, { agentIds, ...fields }, formerAgentIds) {
  return async (dispatch) => {
    const team = await dispatch(saveEntry("/teams", id, fields));
    if (!agentIds) return;

    const joining = agentIds.filter((agentId) => !formerAgentIds.includes(agentId));
    const leaving = formerAgentIds.filter((agentId) => !agentIds.includes(agentId));
    await Promise.all([
      ...joining.map((agentId) => dispatch(saveMembership(agentId, { teamId: team.id }))),
      ...leaving.map((agentId) => dispatch(saveMembership(agentId, { teamId: null })))
    ]);
  };
}

export function issueResetCode(userId) {
  return callServer({ method: "post", url: `/users/${userId}/reset-code` });
}

export function handOverWork(userId, choices) {
  return callServer({ method: "post", url: `/users/${userId}/handover`, data: choices });
}

export function addInvite(fields) {
  return callServer({ method: "post", url: "/invites", data: fields });
}

export function revokeInvite(code) {
  return callServer({ method: "delete", url: `/invites/${code}` });
}
