import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "sync";
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /**
   * Asks the OS to call runSync periodically. Call it while the bundle loads: the OS may launch
   * the app for the task without mounting any component.
   */
  register(runSync) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await runSync();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch (error) {
        console.warn("Background sync failed", error);
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
    return BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },

  unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
