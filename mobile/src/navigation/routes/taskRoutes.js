import TaskDetailScreen from "../../screens/tasks/TaskDetailScreen";
import TaskEditorScreen from "../../screens/tasks/TaskEditorScreen";
import TaskResultsScreen from "../../screens/tasks/TaskResultsScreen";

export default [
  { name: "TaskDetail", component: TaskDetailScreen, options: { title: "Task" } },
  {
    name: "TaskEditor",
    component: TaskEditorScreen,
    options: ({ route }) => ({ title: route.params?.id ? "Edit task" : "New task" })
  },
  { name: "TaskResults", component: TaskResultsScreen, options: ({ route }) => ({ title: route.params.title }) }
];
