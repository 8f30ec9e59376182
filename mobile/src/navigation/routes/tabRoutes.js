import ChartColumn from "lucide-react-native/icons/chart-column";
import Funnel from "lucide-react-native/icons/funnel";
import House from "lucide-react-native/icons/house";
import ListChecks from "lucide-react-native/icons/list-checks";
import Target from "lucide-react-native/icons/target";
import GoalsScreen from "../../screens/goals/GoalsScreen";
import HomeScreen from "../../screens/home/HomeScreen";
import PipelineScreen from "../../screens/pipeline/PipelineScreen";
import ReportsScreen from "../../screens/reports/ReportsScreen";
import TasksScreen from "../../screens/tasks/TasksScreen";

export default [
  { name: "Home", component: HomeScreen, options: { icon: House } },
  { name: "Goals", component: GoalsScreen, options: { icon: Target } },
  { name: "Tasks", component: TasksScreen, options: { icon: ListChecks } },
  { name: "Pipeline", component: PipelineScreen, options: { icon: Funnel } },
  { name: "Reports", component: ReportsScreen, options: { icon: ChartColumn } }
];
