import { createContext, use } from "react";
import { useSelector } from "react-redux";
import { selectMe, selectUsersById } from "../store/records/organizationSelectors";

// The id of the agent whom a manager has opened from Team.
export const ViewedUserContext = createContext(null);

export function useViewedUser() {
  const agentId = use(ViewedUserContext);
  const user = useSelector((state) => (agentId && selectUsersById(state)[agentId]) || selectMe(state));
  return { user, isReadOnly: agentId !== null };
}
