import { hashKey, keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useStore } from "../context/StoreContext";

const DEFAULT_PAGE_SIZE = 50;

/**
 * Reads from the store, and again after each commit to one of tables. Unchanged parts of the
 * result keep their identity, and an unchanged result causes no render.
 * @param {object} options any other option goes to useQuery, such as `enabled` or `select`
 * @param {unknown[]} options.key names the read and all of its inputs
 * @param {string[]} options.tables every table that read uses
 * @param {(store: import("../sync/store").Store) => Promise<unknown>} options.read
 * @param {boolean} [options.keepsPreviousData] shows the last result while a new key loads
 */
export function useStoreQuery({ key, tables, read, keepsPreviousData = false, ...queryOptions }) {
  const store = useStore();
  return useQuery({
    queryKey: ["store", store?.userId, ...key],
    queryFn: async () => (await read(store)) ?? null,
    meta: { tables },
    staleTime: Infinity,
    notifyOnChangeProps: ["data", "error", "status"],
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...queryOptions,
  });
}

/** `data` is the row, or null if it is absent or rowId is not set. */
export function useRow(table, rowId) {
  return useStoreQuery({
    key: ["row", table, rowId ?? null],
    tables: [table],
    read: (store) => store.getRow(table, rowId),
  });
}

/**
 * Like useStoreQuery for a long list. `read(store, limit)` returns the first `limit` rows; pass
 * `fetchNextPage` to the list's `onEndReached`.
 */
export function usePagedStoreQuery({ key, read, pageSize = DEFAULT_PAGE_SIZE, ...options }) {
  const keyHash = hashKey(key);
  const [paging, setPaging] = useState({ keyHash, limit: pageSize });
  const limit = paging.keyHash === keyHash ? paging.limit : pageSize;
  const query = useStoreQuery({
    key: [...key, limit],
    read: (store) => read(store, limit),
    keepsPreviousData: true,
    ...options,
  });
  const hasNextPage = (query.data?.length ?? 0) >= limit;

  function fetchNextPage() {
    if (hasNextPage) {
      setPaging({ keyHash, limit: limit + pageSize });
    }
  }

  return { ...query, hasNextPage, fetchNextPage };
}
