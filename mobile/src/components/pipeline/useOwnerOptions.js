import { useSelector } from "react-redux";
import { useViewedUser } from "../../hooks/useViewedUser";
import { selectOverseenUsers } from "../../store/records/organizationSelectors";

export const WHOLE_TEAM = "team";

// Whose pipeline the tab can be switched to. None for someone who oversees nobody, or in an agent's read-only view.
export function useOwnerOptions() {
  const { user, isReadOnly } = useViewedUser();
  const overseen = useSelector(selectOverseenUsers);
  if (isReadOnly || overseen.length === 0) return [];

  return [
    { value: user.id, label: "Mine" },
    { value: WHOLE_TEAM, label: user.role === "admin" ? "Everyone" : "Team" },
    ...overseen.map(({ id, name, active }) => ({ value: id, label: name, detail: active ? undefined : "Deactivated" }))
  ];
}
