import GoalDetailScreen from "../../screens/goals/GoalDetailScreen";
import GoalEditorScreen from "../../screens/goals/GoalEditorScreen";
import LogActivityScreen from "../../screens/home/LogActivityScreen";
import { editorOptions } from "./editorOptions";

export default [
  { name: "GoalDetail", component: GoalDetailScreen, options: { title: "Goal" } },
  { name: "GoalEditor", component: GoalEditorScreen, options: editorOptions("goal") },
  { name: "LogActivity", component: LogActivityScreen, options: { title: "Log activity" } }
];
