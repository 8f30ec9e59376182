import { createNativeStackNavigator } from "@react-navigation/native-stack";
import NotificationOpener from "../components/alerts/NotificationOpener";
import CallOutcomePrompt from "../components/calls/CallOutcomePrompt";
import GoalCelebration from "../components/goals/GoalCelebration";
import SyncFrame from "../components/sync/SyncFrame";
import { useRefusalToast } from "../components/sync/useRefusalToast";
import TaskPrompts from "../components/tasks/TaskPrompts";
import { colors } from "../constants/theme";
import alertRoutes from "./routes/alertRoutes";
import goalRoutes from "./routes/goalRoutes";
import historyRoutes from "./routes/historyRoutes";
import pipelineRoutes from "./routes/pipelineRoutes";
import settingsRoutes from "./routes/settingsRoutes";
import syncRoutes from "./routes/syncRoutes";
import taskRoutes from "./routes/taskRoutes";
import teamRoutes from "./routes/teamRoutes";
import transferRoutes from "./routes/transferRoutes";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();

const ROUTES = [
  ...taskRoutes,
  ...goalRoutes,
  ...pipelineRoutes,
  ...teamRoutes,
  ...alertRoutes,
  ...settingsRoutes,
  ...historyRoutes,
  ...transferRoutes,
  ...syncRoutes
];

const SCREEN_OPTIONS = {
  headerTintColor: colors.heading,
  headerTitleStyle: { fontSize: 18, fontWeight: "700" },
  headerBackButtonDisplayMode: "minimal",
  // iOS's long-press menu could leave several screens at once, past an editor's question about unsaved changes.
  headerBackButtonMenuEnabled: false,
  // iOS 26 goes back on a swipe from anywhere, which would take the swipe that completes a task.
  fullScreenGestureEnabled: false
};

const withSyncFrame = ({ children }) => <SyncFrame>{children}</SyncFrame>;

export default function SignedInStack() {
  useRefusalToast();

  return (
    <TaskPrompts>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen component={Tabs} name="Tabs" options={{ headerShown: false, title: "Fieldpace" }} />
        <Stack.Group screenLayout={withSyncFrame}>
          {ROUTES.map((route) => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <CallOutcomePrompt />
      <GoalCelebration />
      <NotificationOpener />
    </TaskPrompts>
  );
}
