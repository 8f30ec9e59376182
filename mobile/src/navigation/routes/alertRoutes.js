import CalendarSettingsScreen from "../../screens/alerts/CalendarSettingsScreen";
import InboxScreen from "../../screens/alerts/InboxScreen";
import NotificationSettingsScreen from "../../screens/alerts/NotificationSettingsScreen";

export default [
  { name: "Inbox", component: InboxScreen, options: { title: "Inbox" } },
  { name: "CalendarSettings", component: CalendarSettingsScreen, options: { title: "Calendar sync" } },
  { name: "NotificationSettings", component: NotificationSettingsScreen, options: { title: "Notifications" } }
];
