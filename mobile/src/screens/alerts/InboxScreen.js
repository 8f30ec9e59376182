import { localDayOf } from "@fieldpace/rules/days";
import { DAYS_IN_INBOX } from "@fieldpace/rules/notifications";
import { useIsFocused } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import InboxRow from "../../components/alerts/InboxRow";
import { messageTarget } from "../../components/alerts/messageTarget";
import NotificationOffer from "../../components/alerts/NotificationOffer";
import SectionTitle from "../../components/basics/SectionTitle";
import EmptyState from "../../components/feedback/EmptyState";
import LoadingState from "../../components/feedback/LoadingState";
import HeaderAction from "../../components/layout/HeaderAction";
import ListPage from "../../components/layout/ListPage";
import { useDevice } from "../../hooks/useDevice";
import { markMessagesRead } from "../../store/alerts/alertThunks";
import { selectInbox, selectUnread } from "../../store/alerts/inboxSelectors";
import { selectIsOffering } from "../../store/alerts/notificationOffer";
import { selectToday } from "../../store/clock/clockSlice";
import { selectHasLoaded } from "../../store/records/recordSelectors";
import { nearDayText } from "../../utils/dateText";
import { withHeadings } from "../../utils/withHeadings";

const EMPTY_MESSAGE = `Reminders, tasks assigned to you and goals you reach stay here for ${DAYS_IN_INBOX} days.`;

// Seeing the inbox reads its messages. They keep their mark until the user leaves, so that the new ones stand out.
function useNewIds() {
  const dispatch = useDispatch();
  const { lifecycle } = useDevice();
  const isFocused = useIsFocused();
  const unread = useSelector(selectUnread);
  const [newIds, setNewIds] = useState([]);

  useEffect(() => {
    // A message that a background sync brings to an inbox that was left open has not been seen, and must still alert.
    function readIfSeen(isForeground) {
      if (!isForeground || !isFocused || unread.length === 0) return;
      const ids = unread.map(({ id }) => id);
      setNewIds((earlier) => [...earlier, ...ids]);
      dispatch(markMessagesRead(ids));
    }

    readIfSeen(lifecycle.isForeground());
    return lifecycle.subscribe(readIfSeen);
  }, [dispatch, isFocused, lifecycle, unread]);

  return newIds;
}

export default function InboxScreen({ navigation }) {
  const hasLoaded = useSelector(selectHasLoaded);
  const today = useSelector(selectToday);
  const inbox = useSelector(selectInbox);
  const isOffering = useSelector(selectIsOffering);
  const newIds = useNewIds();
  const rows = useMemo(
    () => withHeadings(inbox, (message) => nearDayText(localDayOf(message.createdAt), today)),
    [inbox, today]
  );

  function renderRow({ item }) {
    if (item.heading) return <SectionTitle title={item.heading} />;

    const target = messageTarget(item);
    const onPress = target && (() => navigation.navigate(...target));
    return <InboxRow isNew={!item.isRead || newIds.includes(item.id)} message={item} onPress={onPress} />;
  }

  return (
    <>
      <HeaderAction label="Preferences" onPress={() => navigation.navigate("NotificationSettings")} />
      <ListPage
        data={rows}
        empty={
          hasLoaded ? <EmptyState icon={Bell} message={EMPTY_MESSAGE} title="No notifications yet" /> : <LoadingState />
        }
        getItemType={(item) => (item.heading ? "heading" : "message")}
        header={isOffering && <NotificationOffer />}
        renderItem={renderRow}
      />
    </>
  );
}
