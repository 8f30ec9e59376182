import GoalDetailScreen from "../../screens/goals/GoalDetailScreen";
import GoalEditorScreen from "../../screens/goals/GoalEditorScreen";
import LogActivityScreen from "../../screens/home/LogActivityScreen";

export default [
  { name: "GoalDetail", component: GoalDetailScreen, options: { title: "Goal" } },
  {
    name: "GoalEditor",
    component: GoalEditorScreen,
    options: ({ route }) => ({ title: route.params?.id ? "Edit goal" : "New goal" })
  },
  { name: "LogActivity", component: LogActivityScreen, options: { title: "Log activity" } }
];
