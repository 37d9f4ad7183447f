import NetInfo from "@react-native-community/netinfo";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { createQueryClient, subscribeToCommits } from "../queries/queryClient";
import { SessionControllerContext, useStore, useSyncEngine } from "./StoreContext";

// Requests to our own server judge connectivity, so netinfo must not probe a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** netinfo also reports the initial state and changes of signal strength; onChange gets neither. */
function subscribeToNetworkChanges(onChange) {
  let previousNetwork = null;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type}:${isConnected}`;
    if (previousNetwork !== null && network !== previousNetwork) {
      onChange();
    }
    previousNetwork = network;
  });
}

/** Runs syncEngine while the app is in the foreground, and returns the function that ends this. */
function followAppLifecycle(syncEngine) {
  syncEngine.start();
  const unsubscribeFromNetwork = subscribeToNetworkChanges(syncEngine.handleNetworkChange);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      syncEngine.start();
    } else if (appState === "background") {
      syncEngine.enterBackground();
    }
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    syncEngine.enterBackground();
  };
}

/** Provides the session controller and the query cache, and starts no sync. */
export function StoreScope({ sessionController, children }) {
  const store = useStore();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => (store ? subscribeToCommits(queryClient, store) : undefined),
    [queryClient, store],
  );

  return (
    <SessionControllerContext value={sessionController}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionControllerContext>
  );
}

/** Restores the session and keeps the signed-in user's store in sync. */
export function StoreProvider({ sessionController, children }) {
  const syncEngine = useSyncEngine();

  useEffect(() => {
    sessionController.restoreSession();
  }, [sessionController]);

  useEffect(() => (syncEngine ? followAppLifecycle(syncEngine) : undefined), [syncEngine]);

  return <StoreScope sessionController={sessionController}>{children}</StoreScope>;
}
