import TaskDetailScreen from "../../screens/tasks/TaskDetailScreen";
import TaskEditorScreen from "../../screens/tasks/TaskEditorScreen";
import TaskResultsScreen from "../../screens/tasks/TaskResultsScreen";
import { editorOptions } from "./editorOptions";

export default [
  { name: "TaskDetail", component: TaskDetailScreen, options: { title: "Task" } },
  { name: "TaskEditor", component: TaskEditorScreen, options: editorOptions("task") },
  { name: "TaskResults", component: TaskResultsScreen, options: ({ route }) => ({ title: route.params.title }) }
];
