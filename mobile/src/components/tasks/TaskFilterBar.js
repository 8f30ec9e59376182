import { useState } from "react";
import { useSelector } from "react-redux";
import { selectUsers } from "../../store/records/organizationSelectors";
import { selectMyId } from "../../store/session/sessionSlice";
import { STATUS_OPTIONS, WHEN_OPTIONS } from "../../store/tasks/taskFilters";
import { personOption } from "../../utils/options";
import DropdownChip from "../basics/DropdownChip";
import SegmentedSwitch from "../basics/SegmentedSwitch";
import ChoiceDialog from "../dialogs/ChoiceDialog";
import FilterRow from "../layout/FilterRow";
import PinnedBar from "../layout/PinnedBar";

const A_PERSON = "person";

function OwnerSwitch({ ownerId, onChange }) {
  const myId = useSelector(selectMyId);
  const others = useSelector(selectUsers).filter((user) => user.id !== myId);
  const [isChoosing, setIsChoosing] = useState(false);
  const person = others.find((user) => user.id === ownerId);

  const segments = [
    { value: myId, label: "Mine" },
    { value: null, label: "Everyone" },
    { value: A_PERSON, label: person?.name ?? "Person…" }
  ];

  return (
    <>
      <SegmentedSwitch
        onChange={(value) => (value === A_PERSON ? setIsChoosing(true) : onChange(value))}
        options={segments}
        value={person ? A_PERSON : ownerId}
      />
      {isChoosing && (
        <ChoiceDialog
          emptyText="Nobody else has joined yet"
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
          options={others.map(personOption)}
          title="Whose tasks?"
          value={ownerId}
        />
      )}
    </>
  );
}

export default function TaskFilterBar({ choices, onChange, offersOwners }) {
  return (
    <PinnedBar>
      {offersOwners && (
        <OwnerSwitch onChange={(ownerId) => onChange({ ...choices, ownerId })} ownerId={choices.ownerId} />
      )}
      <FilterRow>
        <DropdownChip
          onChange={(status) => onChange({ ...choices, status })}
          options={STATUS_OPTIONS}
          title="Status"
          value={choices.status}
        />
        <DropdownChip
          onChange={(when) => onChange({ ...choices, when })}
          options={WHEN_OPTIONS}
          title="Date"
          value={choices.when}
        />
      </FilterRow>
    </PinnedBar>
  );
}
