import { useCallback, useState } from "react";

import { showErrorToast } from "../components/common/Toast";
import { useStore } from "../context/StoreContext";

/**
 * Binds action to the store. `run(...args)` calls `action(store, ...args)` and never rejects: it
 * resolves with `{isSaved: true, result}`, or with `{isSaved: false, error}` after showing error.
 * @param {(store: import("../sync/store").Store, ...args: any[]) => Promise<unknown>} action
 * @param {{showsErrorToast?: boolean}} [options] turn the toast off to show `error` yourself
 */
export function useAction(action, { showsErrorToast = true } = {}) {
  const store = useStore();
  const [runningCount, setRunningCount] = useState(0);
  const [error, setError] = useState(null);

  const run = useCallback(
    async (...args) => {
      setRunningCount((count) => count + 1);
      setError(null);
      try {
        return { isSaved: true, result: await action(store, ...args) };
      } catch (actionError) {
        setError(actionError);
        if (showsErrorToast) {
          showErrorToast(actionError);
        }
        return { isSaved: false, error: actionError };
      } finally {
        setRunningCount((count) => count - 1);
      }
    },
    [action, store, showsErrorToast],
  );

  return { run, isPending: runningCount > 0, error };
}
