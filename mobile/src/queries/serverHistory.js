import { useInfiniteQuery } from "@tanstack/react-query";

import { useStore } from "../context/StoreContext";
import { requestChanges } from "../services/changes";

/**
 * Loads pages of `{changes, next_cursor}` from path into the store, where a store query shows
 * them. Returns react-query's infinite query; its `error` is set while offline.
 * @param {object} options
 * @param {string} options.path
 * @param {object} [options.params] query parameters beside `cursor`
 * @param {boolean} [options.enabled]
 */
export function useServerHistory({ path, params, enabled = true }) {
  const store = useStore();
  return useInfiniteQuery({
    queryKey: ["serverHistory", store.userId, path, params],
    async queryFn({ pageParam: cursor, signal }) {
      const request = { url: path, params: { ...params, cursor }, signal };
      const page = await requestChanges(store.api, request);
      await store.applyChanges(page.changes);
      return { nextCursor: page.next_cursor };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // A screen that opens again starts from the first page instead of refetching all of them.
    gcTime: 0,
    enabled,
  });
}
