import { receivesKind, REMINDER_LEAD_MINUTES } from "@fieldpace/rules/notifications";
import { createTurns } from "@fieldpace/rules/turns";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import BellOff from "lucide-react-native/icons/bell-off";
import { useState } from "react";
import { Platform, Text } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import SectionTitle from "../../components/basics/SectionTitle";
import Notice from "../../components/feedback/Notice";
import { showErrorToast } from "../../components/feedback/toasts";
import ScrollPage from "../../components/layout/ScrollPage";
import MenuRow from "../../components/rows/MenuRow";
import RowGroup from "../../components/rows/RowGroup";
import SwitchRow from "../../components/rows/SwitchRow";
import { KIND_NAMES } from "../../constants/notificationKinds";
import { textStyles } from "../../constants/theme";
import { useDevice } from "../../hooks/useDevice";
import { saveProfile } from "../../store/accounts/profileThunks";
import { selectNotificationAccess } from "../../store/alerts/alertsSlice";
import { requestNotificationAccess } from "../../store/alerts/alertThunks";
import { selectMe } from "../../store/records/organizationSelectors";
import { toggled } from "../../utils/toggled";

const KIND_DETAILS = {
  reminder: `${REMINDER_LEAD_MINUTES} minutes before a task is due`,
  summary: "Your tasks and today's number, at 08:00",
  assigned: "When someone gives you a task",
  achieved: "When you reach a goal's target"
};

// A switch moves at once and the server is told after. If that fails, the switch goes back.
function useMutedKinds(saved) {
  const dispatch = useDispatch();
  const [inTurn] = useState(createTurns);
  const [unsaved, setUnsaved] = useState(null);
  const muted = unsaved ?? saved;

  async function toggle(kind) {
    const mutedNotifications = toggled(muted, kind);
    setUnsaved(mutedNotifications);
    try {
      await inTurn(() => dispatch(saveProfile({ mutedNotifications })));
    } catch (error) {
      showErrorToast(error.isUnreachable ? "Changing this needs a connection" : error.message);
    }
    setUnsaved((latest) => (latest === mutedNotifications ? null : latest));
  }

  return [muted, toggle];
}

function AccessNotice({ access }) {
  const dispatch = useDispatch();
  const { links } = useDevice();
  const action =
    access === "denied"
      ? { actionLabel: "Open settings", onAction: () => links.openSettings() }
      : { actionLabel: "Turn on", onAction: () => dispatch(requestNotificationAccess()) };

  return <Notice icon={BellOff} message="Notifications are off on this phone" tone="warning" {...action} />;
}

export default function NotificationSettingsScreen() {
  const { links } = useDevice();
  const me = useSelector(selectMe);
  const access = useSelector(selectNotificationAccess);
  const [muted, toggle] = useMutedKinds(me.mutedNotifications);
  const kinds = Object.keys(KIND_NAMES).filter((kind) => receivesKind(me, kind));

  return (
    <ScrollPage>
      {access !== "granted" && <AccessNotice access={access} />}
      <SectionTitle title="Notify me about" />
      <RowGroup>
        {kinds.map((kind) => (
          <SwitchRow
            detail={KIND_DETAILS[kind]}
            key={kind}
            label={KIND_NAMES[kind]}
            onChange={() => toggle(kind)}
            value={!muted.includes(kind)}
          />
        ))}
      </RowGroup>
      <Text style={textStyles.secondary}>These choices apply to your inbox and to all your phones.</Text>
      {Platform.OS === "android" && access === "granted" && (
        <RowGroup>
          <MenuRow
            detail="Allow “Alarms & reminders” for Fieldpace in the phone's settings"
            icon={AlarmClock}
            onPress={() => links.openSettings()}
            title="Reminders arriving late?"
          />
        </RowGroup>
      )}
    </ScrollPage>
  );
}
