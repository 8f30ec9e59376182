import { MAX_PAGE_ROWS } from "@fieldpace/rules/limits";
import { compareNames } from "@fieldpace/rules/order";
import Archive from "lucide-react-native/icons/archive";
import Flag from "lucide-react-native/icons/flag";
import { useSelector } from "react-redux";
import { useRecordList } from "../../hooks/useRecordList";
import { selectToday } from "../../store/clock/clockSlice";
import { byUrgency, goalFilters } from "../../store/goals/shelves";
import { selectUsersById } from "../../store/records/organizationSelectors";
import EmptyState from "../feedback/EmptyState";
import LoadingState from "../feedback/LoadingState";
import ListPage from "../layout/ListPage";
import GoalProgressCard from "./GoalProgressCard";
import NoRunningGoals from "./NoRunningGoals";
import UpcomingGoals from "./UpcomingGoals";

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

// `whose` is { ownerId } or { scope }, and `shelf` is "running", "ended" or "archived".
export default function GoalList({ whose, shelf, isReadOnly }) {
  const today = useSelector(selectToday);
  const usersById = useSelector(selectUsersById);
  const list = useRecordList("goals", { ...whose, ...goalFilters(today)[shelf], limit: MAX_PAGE_ROWS });
  const renderItem = ({ item }) => (
    <GoalProgressCard goal={item} isReadOnly={isReadOnly} showsOwner={Boolean(whose.scope)} />
  );

  if (shelf !== "running") {
    return (
      <ListPage empty={<EmptyState {...EMPTY_SHELVES[shelf]} tone="neutral" />} list={list} renderItem={renderItem} />
    );
  }

  const ownerOf = (goal) => usersById[goal.ownerId]?.name ?? "";
  const byOwner = (first, second) => compareNames(ownerOf(first), ownerOf(second)) || byUrgency(first, second);
  // A list of several pages keeps the server's order, or its rows would jump as each page arrived.
  const isOnePage = !list.hasMore && list.items.length <= MAX_PAGE_ROWS;

  return (
    <ListPage
      data={isOnePage ? [...list.items].sort(byOwner) : list.items}
      empty={<NoRunningGoals isReadOnly={isReadOnly} ownerId={whose.ownerId} />}
      list={list}
      ListFooterComponent={
        list.hasMore && !list.error ? <LoadingState /> : <UpcomingGoals isReadOnly={isReadOnly} whose={whose} />
      }
      renderItem={renderItem}
    />
  );
}
