/** A browser has no OS scheduler: call window.runBackgroundTask() to run the task. */
export const backgroundTask = {
  async register(runSync) {
    window.runBackgroundTask = runSync;
  },
  async unregister() {
    delete window.runBackgroundTask;
  },
};
