import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useSession } from "../context/sessionStore";
import { useApi, useStore } from "../context/StoreContext";
import { fetchSession } from "../services/auth";
import { fetchRegionalOptions } from "../services/organisations";
import { fetchPasskeys } from "../services/passkeys";
import { useStoreQuery } from "./storeQuery";

const INVITATION_POLL_INTERVAL_MS = 15_000;

/** Returns the members by name, and the pending invitations, newest first. */
export async function readTeam(store) {
  return {
    members: await store.queryRows("SELECT data FROM users ORDER BY name COLLATE NOCASE, id"),
    invitations: await store.queryRows(
      "SELECT data FROM invitations WHERE status = 'pending' ORDER BY created_at DESC",
    ),
  };
}

export function useTeam() {
  return useStoreQuery({ key: ["team"], tables: ["users", "invitations"], read: readTeam });
}

/** Only knows this device's invoices; the server decides whether the currency may change. */
export function useHasInvoices() {
  const query = useStoreQuery({
    key: ["hasInvoices"],
    tables: ["invoices"],
    read: (store) => store.queryValue("SELECT EXISTS (SELECT 1 FROM invoices)"),
  });
  return Boolean(query.data);
}

/** Polls, because an address without an organisation has no socket to hear of an invitation. */
export function useOnboardingSession() {
  const api = useApi();
  const token = useSession((session) => session.token);
  return useQuery({
    queryKey: ["onboardingSession", token],
    queryFn: () => fetchSession(api),
    refetchInterval: INVITATION_POLL_INTERVAL_MS,
    enabled: token !== null,
  });
}

export function useRegionalOptions() {
  const api = useApi();
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: ["regionalOptions", language],
    queryFn: () => fetchRegionalOptions(api, language),
    staleTime: Infinity,
  });
}

export function usePasskeys() {
  const { api, userId } = useStore();
  return useQuery({ queryKey: ["passkeys", userId], queryFn: () => fetchPasskeys(api) });
}
