import { daysBetween, localDayOf } from "@fieldpace/rules/days";
import { DAYS_TO_RESTORE } from "@fieldpace/rules/limits";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { textStyles } from "../../constants/theme";
import { selectToday } from "../../store/clock/clockSlice";
import { selectCurrency, selectUsersById } from "../../store/records/organizationSelectors";
import { selectMyId } from "../../store/session/sessionSlice";
import { countText } from "../../utils/countText";
import { momentText } from "../../utils/dateText";
import { RECORD_NOUNS, recordLabel } from "../../utils/recordLabel";
import Badge from "../basics/Badge";
import Button from "../basics/Button";
import Card from "../basics/Card";

const FEW_DAYS = 3;

function TimeLeft({ deletedAt, today }) {
  const days = DAYS_TO_RESTORE - daysBetween(localDayOf(deletedAt), today);
  const label = days > 0 ? `${countText(days, "day")} left` : "Last day";

  return <Badge label={label} tone={days > FEW_DAYS ? "neutral" : "warning"} />;
}

export default function DeletedRow({ item, onRestore }) {
  const { collection, record, deletedAt, deletedBy, canRestore } = item;
  const today = useSelector(selectToday);
  const myId = useSelector(selectMyId);
  const usersById = useSelector(selectUsersById);
  const label = recordLabel(record, useSelector(selectCurrency));
  const whose = record.ownerId === myId ? "Your" : `${usersById[record.ownerId]?.name ?? "A colleague"}’s`;
  const deleter = deletedBy === myId ? "you" : (usersById[deletedBy]?.name ?? "Fieldpace");

  return (
    <Card style={styles.card}>
      <View style={styles.wording}>
        <Text style={textStyles.rowTitle}>{label}</Text>
        <Text style={textStyles.meta}>{`${whose} ${RECORD_NOUNS[collection]}, deleted by ${deleter}`}</Text>
        <View style={styles.times}>
          <TimeLeft deletedAt={deletedAt} today={today} />
          <Text style={textStyles.meta}>{momentText(deletedAt, today)}</Text>
        </View>
        {!canRestore && <Text style={textStyles.meta}>Ask your manager to restore it</Text>}
      </View>
      {canRestore && (
        <Button aria-label={`Restore ${label}`} label="Restore" onPress={() => onRestore(item)} variant="secondary" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 10 },
  wording: { flex: 1, gap: 2 },
  times: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 2, paddingTop: 4 }
});
