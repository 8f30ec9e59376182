import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectCalendarAccess, selectChosenCalendar } from "../../store/calendar/calendarSelectors";
import { requestCalendarAccess } from "../../store/calendar/calendarThunks";
import { selectMyId } from "../../store/session/sessionSlice";
import RowGroup from "../rows/RowGroup";
import SwitchRow from "../rows/SwitchRow";
import CalendarProblem from "./CalendarProblem";

function SwitchCard(switchProps) {
  return (
    <RowGroup>
      <SwitchRow label="Sync to calendar" {...switchProps} />
    </RowGroup>
  );
}

// Without access the switch shows off, but the task's own value is left alone: another phone may be keeping its event.
function OwnCalendarSwitch({ value, onChange }) {
  const dispatch = useDispatch();
  const hasAccess = useSelector(selectCalendarAccess) === "granted";
  const calendarTitle = useSelector((state) => selectChosenCalendar(state)?.title);
  const [isAsking, setIsAsking] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);

  async function onSwitch(isOn) {
    if (isAsking) return;
    if (hasAccess) return onChange(isOn);

    setIsAsking(true);
    const isGranted = await dispatch(requestCalendarAccess());
    if (isGranted) onChange(true);
    setWasRefused(!isGranted);
    setIsAsking(false);
  }

  return (
    <>
      <SwitchCard detail={calendarTitle} onChange={onSwitch} value={isAsking || (value && hasAccess)} />
      {(value || wasRefused) && <CalendarProblem />}
    </>
  );
}

export default function CalendarSwitch({ value, onChange, ownerId }) {
  const myId = useSelector(selectMyId);
  if (ownerId === myId) return <OwnCalendarSwitch onChange={onChange} value={value} />;
  return <SwitchCard detail="Goes to the owner's calendar" onChange={onChange} value={value} />;
}
