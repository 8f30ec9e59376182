import { useState } from "react";
import { useSelector } from "react-redux";
import { selectOverseenUsers } from "../store/records/organizationSelectors";
import { selectHasLoaded, selectOwnRecords } from "../store/records/recordSelectors";
import { personOption } from "../utils/options";
import { useViewedUser } from "./useViewedUser";

const WHOLE_TEAM = "team";

function optionsFor(me, overseen) {
  return [
    { value: me.id, label: "Mine" },
    { value: WHOLE_TEAM, label: me.role === "admin" ? "Everyone" : "Team" },
    ...overseen.map(personOption)
  ];
}

// Whose records of `collection` a tab shows. `whose` is a list filter, { ownerId } or { scope }. `chooser` holds a
// DropdownChip's props, and is null for someone who oversees nobody and in an agent's read-only view.
export function useOwnerChoice(collection) {
  const { user, isReadOnly } = useViewedUser();
  const overseen = useSelector(selectOverseenUsers);
  const ownsNone = useSelector((state) => selectHasLoaded(state) && selectOwnRecords(state, collection).length === 0);
  const [chosen, setChosen] = useState(null);
  if (isReadOnly || overseen.length === 0) return { whose: { ownerId: user.id }, chooser: null };

  // Many managers do not sell, and would open on an empty list.
  const usual = ownsNone ? WHOLE_TEAM : user.id;
  const options = optionsFor(user, overseen);
  // The chosen agent may have passed to another manager since.
  const value = options.some((option) => option.value === chosen) ? chosen : usual;

  return {
    whose: value === WHOLE_TEAM ? { scope: WHOLE_TEAM } : { ownerId: value },
    chooser: { title: "Owner", options, value, onChange: setChosen }
  };
}
