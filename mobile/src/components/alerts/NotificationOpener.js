import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useDevice } from "../../hooks/useDevice";
import { markMessagesRead } from "../../store/alerts/alertThunks";
import { messageTarget } from "./messageTarget";

// Opens what a tapped notification is about. It mounts after the navigator, and so can act on the tap that started the app.
export default function NotificationOpener() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { notifications } = useDevice();

  useEffect(() => {
    return notifications.onTap((message) => {
      dispatch(markMessagesRead([message.id]));
      navigation.navigate(...(messageTarget(message) ?? ["Inbox"]));
    });
  }, [dispatch, navigation, notifications]);

  return null;
}
