import { goalValueText } from "@fieldpace/rules/goals/goalText";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { spacing } from "../../constants/theme";
import { useRecordList } from "../../hooks/useRecordList";
import { selectToday } from "../../store/clock/clockSlice";
import { byUrgency, goalFilters } from "../../store/goals/shelves";
import { selectCurrency, selectUsersById } from "../../store/records/organizationSelectors";
import { dayRangeText } from "../../utils/dateText";
import { dotted } from "../../utils/dotted";
import Button from "../basics/Button";
import SectionTitle from "../basics/SectionTitle";
import MenuRow from "../rows/MenuRow";
import RowGroup from "../rows/RowGroup";

const PAGE_ROWS = 20;

// Goals that have not started have no progress to show, so each takes a single row. `whose` is an owner or a scope.
export default function UpcomingGoals({ whose, isReadOnly }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const currency = useSelector(selectCurrency);
  const usersById = useSelector(selectUsersById);
  const upcoming = useRecordList("goals", { ...whose, ...goalFilters(today).upcoming, limit: PAGE_ROWS });
  if (upcoming.items.length === 0) return null;

  const detailsOf = (goal) =>
    dotted(
      whose.scope && usersById[goal.ownerId]?.name,
      dayRangeText(goal.startDate, goal.endDate, today),
      `target ${goalValueText(goal, goal.target, currency)}`
    );

  return (
    <View style={styles.section}>
      <SectionTitle title="Coming up" />
      <RowGroup>
        {[...upcoming.items].sort(byUrgency).map((goal) => (
          <MenuRow
            key={goal.id}
            detail={detailsOf(goal)}
            onPress={() => navigation.navigate("GoalDetail", { id: goal.id, isReadOnly })}
            title={goal.title}
          />
        ))}
      </RowGroup>
      {upcoming.hasMore && <Button label="Show more" onPress={upcoming.loadMore} variant="link" />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.betweenCards, paddingTop: spacing.betweenCards }
});
