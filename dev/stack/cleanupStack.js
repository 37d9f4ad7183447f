/** Collects cleanup callbacks; runAll calls each once, the latest first. */
export function createCleanupStack() {
  const callbacks = [];
  return {
    add(callback) {
      callbacks.push(callback);
    },
    async runAll() {
      while (callbacks.length > 0) await callbacks.pop()();
    },
  };
}
