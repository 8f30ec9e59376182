import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectOverseenUsers } from "../../store/records/organizationSelectors";
import { syncNow } from "../../store/sync/syncThunks";
import LoadingState from "../feedback/LoadingState";
import NoLongerOverseen from "./NoLongerOverseen";

// `children` is a function of the person, drawn for as long as the user oversees them.
export default function OverseenPerson({ userId, children }) {
  const dispatch = useDispatch();
  const person = useSelector(selectOverseenUsers).find(({ id }) => id === userId);
  const [hasSynced, setHasSynced] = useState(false);

  // Team is read from the server, so it can list a newcomer whom this phone has not heard of yet.
  useEffect(() => {
    if (!person) dispatch(syncNow()).then(() => setHasSynced(true));
  }, [dispatch, person]);

  if (person) return children(person);
  return hasSynced ? <NoLongerOverseen /> : <LoadingState />;
}
