import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { spacing } from "../../constants/theme";
import { selectUsers } from "../../store/records/organizationSelectors";
import { selectMyId } from "../../store/session/sessionSlice";
import DropdownChip from "../basics/DropdownChip";
import SegmentedSwitch from "../basics/SegmentedSwitch";
import ChoiceDialog from "../dialogs/ChoiceDialog";
import PinnedBar from "../layout/PinnedBar";
import { STATUS_OPTIONS, WHEN_OPTIONS } from "./taskFilters";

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
  const people = others.map((user) => ({
    value: user.id,
    label: user.name,
    detail: user.active ? undefined : "Deactivated"
  }));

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
          options={people}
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
      <View style={styles.dropdowns}>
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
      </View>
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  dropdowns: { flexDirection: "row", flexWrap: "wrap", gap: spacing.betweenChips }
});
