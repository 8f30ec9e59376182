import HandoverScreen from "../../screens/history/HandoverScreen";
import RecentlyDeletedScreen from "../../screens/history/RecentlyDeletedScreen";
import RecordHistoryScreen from "../../screens/history/RecordHistoryScreen";

export default [
  { name: "RecordHistory", component: RecordHistoryScreen, options: { title: "History" } },
  { name: "RecentlyDeleted", component: RecentlyDeletedScreen, options: { title: "Recently deleted" } },
  { name: "Handover", component: HandoverScreen, options: { title: "Hand over work" } }
];
