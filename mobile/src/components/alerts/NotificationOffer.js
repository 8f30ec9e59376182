import { REMINDER_LEAD_MINUTES } from "@fieldpace/rules/notifications";
import { StyleSheet, Text, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { textStyles } from "../../constants/theme";
import { requestNotificationAccess } from "../../store/alerts/alertThunks";
import { closeOffer, selectIsOffering } from "../../store/alerts/notificationOffer";
import Button from "../basics/Button";
import Card from "../basics/Card";
import Columns from "../layout/Columns";
import KindIcon from "./KindIcon";

// A card rather than a dialog, so that it never stands between the user and a job.
export default function NotificationOffer() {
  const dispatch = useDispatch();
  const isOffering = useSelector(selectIsOffering);
  if (!isOffering) return null;

  const onDismiss = () => dispatch(closeOffer());

  async function onAccept() {
    await dispatch(requestNotificationAccess());
    onDismiss();
  }

  return (
    <Card>
      <View style={styles.pitch}>
        <KindIcon kind="reminder" />
        <View style={styles.wording}>
          <Text role="heading" style={textStyles.cardTitle}>
            Never miss a meeting
          </Text>
          <Text style={textStyles.secondary}>
            {`Get a reminder ${REMINDER_LEAD_MINUTES} minutes before a task is due, and hear when one is assigned to you.`}
          </Text>
        </View>
      </View>
      <Columns>
        <Button label="Not now" onPress={onDismiss} variant="secondary" />
        <Button label="Notify me" onPress={onAccept} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  pitch: { flexDirection: "row", gap: 12, marginBottom: 4 },
  wording: { flex: 1, gap: 2 }
});
