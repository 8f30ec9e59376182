import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "fieldpace-sync";
// The least that Android allows. Both systems take it as a lower bound, and choose the moment themselves.
const INTERVAL_MINUTES = 15;

export default {
  // Must be called while the app's code first loads, or a task that the system starts finds nothing to run.
  define(sync) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await sync();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch {
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },

  enable: () => BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  disable: () => BackgroundTask.unregisterTaskAsync(TASK_NAME)
};
