import { QueryClient } from "@tanstack/react-query";

import { createSerialTask } from "../sync/serialTask";

export function createQueryClient() {
  // Local reads need no network, and a request must fail visibly instead of waiting for one.
  const options = { networkMode: "always", retry: false };
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}

/**
 * Refetches the queries whose `meta.tables` a commit changed. Commits during a refetch share the
 * next one. Returns the function that unsubscribes and empties the cache.
 */
export function subscribeToCommits(queryClient, store) {
  let changedTables = new Set();

  const refetchTask = createSerialTask(async () => {
    const tables = changedTables;
    changedTables = new Set();
    const isAffected = (query) => query.meta?.tables?.some((table) => tables.has(table)) ?? false;
    // Dropped rather than marked stale, so that no screen or form opens with outdated rows.
    queryClient.removeQueries({
      predicate: (query) => isAffected(query) && query.getObserversCount() === 0,
    });
    // invalidateQueries alone does not restart a first fetch, which may have read before the commit.
    await queryClient.cancelQueries({ predicate: isAffected });
    await queryClient.invalidateQueries({ predicate: isAffected });
  });

  function handleCommit(tables) {
    tables.forEach((table) => changedTables.add(table));
    refetchTask.run();
  }

  store.events.on("commit", handleCommit);
  return () => {
    store.events.off("commit", handleCommit);
    queryClient.clear();
  };
}
