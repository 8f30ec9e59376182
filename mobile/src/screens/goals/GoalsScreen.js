import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import DropdownChip from "../../components/basics/DropdownChip";
import SegmentedSwitch from "../../components/basics/SegmentedSwitch";
import GoalList from "../../components/goals/GoalList";
import PinnedBar from "../../components/layout/PinnedBar";
import TabPage from "../../components/layout/TabPage";
import { useViewedUser } from "../../hooks/useViewedUser";
import { selectOverseenUsers } from "../../store/records/organizationSelectors";

const WHOLE_TEAM = "team";
const SHELVES = [
  { value: "running", label: "Running" },
  { value: "ended", label: "Ended" },
  { value: "archived", label: "Archived" }
];

export default function GoalsScreen() {
  const { user, isReadOnly } = useViewedUser();
  const overseen = useSelector(selectOverseenUsers).filter((person) => person.active);
  const [shelf, setShelf] = useState("running");
  const [owner, setOwner] = useState(user.id);

  const owners = [
    { value: user.id, label: "My goals" },
    { value: WHOLE_TEAM, label: "Whole team" },
    ...overseen.map((person) => ({ value: person.id, label: person.name }))
  ];

  // The list's key starts it at the top again for each new choice.
  return (
    <TabPage title="Goals">
      <PinnedBar>
        <SegmentedSwitch onChange={setShelf} options={SHELVES} value={shelf} />
        {!isReadOnly && overseen.length > 0 && (
          <View style={styles.owner}>
            <DropdownChip onChange={setOwner} options={owners} title="Whose goals" value={owner} />
          </View>
        )}
      </PinnedBar>
      <GoalList
        key={`${owner} ${shelf}`}
        isReadOnly={isReadOnly}
        shelf={shelf}
        whose={owner === WHOLE_TEAM ? { scope: WHOLE_TEAM } : { ownerId: owner }}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  owner: { flexDirection: "row" }
});
