import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, radii, textStyles, tones } from "../../constants/theme";
import { selectToday } from "../../store/clock/clockSlice";
import { selectUsersById } from "../../store/records/organizationSelectors";
import { selectMyId } from "../../store/session/sessionSlice";
import { momentText } from "../../utils/dateText";
import Card from "../basics/Card";
import InitialsAvatar from "../basics/InitialsAvatar";
import RowText from "../rows/RowText";
import { storyOf } from "./entryStory";
import FieldList from "./FieldList";

const LATE_AFTER_MS = 5 * 60 * 1000;

// Entries are listed as they arrived, so one that waited on a phone says why it is out of order.
function whenText({ at, receivedAt }, today) {
  const isLate = Date.parse(receivedAt) - Date.parse(at) > LATE_AFTER_MS;
  return isLate ? `${momentText(at, today)} · Synced ${momentText(receivedAt, today)}` : momentText(at, today);
}

// `metric` is the goal's, for reading a target that lost on its own.
export default function HistoryEntry({ entry, metric }) {
  const today = useSelector(selectToday);
  const isMine = useSelector(selectMyId) === entry.userId;
  const name = useSelector(selectUsersById)[entry.userId]?.name ?? "Fieldpace";
  const { deed, fields, values, oldValues, lostFields } = storyOf(entry);

  return (
    <Card>
      <View style={styles.heading}>
        <InitialsAvatar name={name} />
        <RowText detail={whenText(entry, today)} title={`${isMine ? "You" : name} ${deed}`} />
      </View>
      {fields.length > 0 && (
        <View style={styles.inset}>
          <FieldList fields={fields} oldValues={oldValues} values={values} />
        </View>
      )}
      {(!entry.applied || lostFields.length > 0) && (
        <View style={[styles.inset, styles.lost]}>
          <Text style={[textStyles.strong, styles.lostTitle]}>Not kept: a later change won</Text>
          <FieldList fields={lostFields} values={{ metric, ...entry.lost }} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 10 },
  inset: { gap: 6, padding: 10, borderRadius: radii.tile, backgroundColor: colors.tile },
  lost: { borderWidth: 1, borderColor: tones.warning.border, backgroundColor: tones.warning.fill },
  lostTitle: { color: tones.warning.text }
});
