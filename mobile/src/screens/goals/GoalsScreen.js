import Archive from "lucide-react-native/icons/archive";
import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import DropdownChip from "../../components/basics/DropdownChip";
import SegmentedSwitch from "../../components/basics/SegmentedSwitch";
import EmptyState from "../../components/feedback/EmptyState";
import LoadingState from "../../components/feedback/LoadingState";
import { byUrgency, goalFilters } from "../../components/goals/goalLists";
import GoalProgressCard from "../../components/goals/GoalProgressCard";
import NoRunningGoals from "../../components/goals/NoRunningGoals";
import UpcomingGoals from "../../components/goals/UpcomingGoals";
import ListPage from "../../components/layout/ListPage";
import PinnedBar from "../../components/layout/PinnedBar";
import TabPage from "../../components/layout/TabPage";
import { useRecordList } from "../../hooks/useRecordList";
import { useViewedUser } from "../../hooks/useViewedUser";
import { selectToday } from "../../store/clock/clockSlice";
import { selectOverseenUsers } from "../../store/records/organizationSelectors";

const WHOLE_TEAM = "team";
const SHELVES = [
  { value: "running", label: "Running" },
  { value: "ended", label: "Ended" },
  { value: "archived", label: "Archived" }
];
const EMPTY_SHELVES = {
  ended: {
    icon: Flag,
    title: "No goal has ended yet",
    message: "A goal moves here after its last day, reached or not."
  },
  archived: {
    icon: Archive,
    title: "No archived goals",
    message: "Archiving a goal sets it aside and keeps its figures."
  }
};

// `whose` is { ownerId } or { scope }.
function GoalList({ whose, shelf, isReadOnly }) {
  const today = useSelector(selectToday);
  const list = useRecordList("goals", { ...whose, ...goalFilters(today)[shelf] });
  const shared = {
    list,
    renderItem: ({ item }) => <GoalProgressCard goal={item} isReadOnly={isReadOnly} showsOwner={Boolean(whose.scope)} />
  };
  if (shelf !== "running")
    return <ListPage {...shared} empty={<EmptyState {...EMPTY_SHELVES[shelf]} tone="neutral" />} />;

  // A team's list comes in pages, so it keeps the server's order.
  return (
    <ListPage
      {...shared}
      data={whose.scope ? list.items : [...list.items].sort(byUrgency)}
      empty={<NoRunningGoals isReadOnly={isReadOnly} ownerId={whose.ownerId} />}
      ListFooterComponent={
        list.hasMore && !list.error ? <LoadingState /> : <UpcomingGoals isReadOnly={isReadOnly} whose={whose} />
      }
    />
  );
}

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
