import { useQuery } from "@tanstack/react-query";

import { useStore } from "../context/StoreContext";
import { fetchRegister } from "../services/registers";

/** Reads a register from the server, which has the whole history. `request` is null or `{ siteId, from, to }`. */
export function useRegister(request) {
  const store = useStore();
  return useQuery({
    queryKey: ["register", store?.userId, request],
    queryFn: () => fetchRegister(store.api, request),
    enabled: request !== null,
    gcTime: 0,
  });
}
