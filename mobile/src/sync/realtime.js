import { io } from "socket.io-client";

import { affectsOwnRounds } from "./prefetch";
import { createPresence } from "./presence";

const MAX_RECONNECTION_DELAY_MS = 15_000;

function createSocket(apiUrl, getToken) {
  const { origin, pathname } = new URL(apiUrl);
  return io(origin, {
    path: `${pathname.replace(/\/$/, "")}/socket.io`,
    transports: ["websocket"],
    auth: (sendAuth) => sendAuth({ token: getToken() }),
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    autoConnect: false,
    forceNew: true,
  });
}

/**
 * Applies the server's events to the store. Any event may be lost; the next pull repairs that.
 * @param {import("./store").Store} store
 */
export function createRealtime(store, { getToken, onConnect, onPullNeeded }) {
  const socket = createSocket(store.api.defaults.baseURL, getToken);
  const presence = createPresence(store, socket);

  async function handleChanges({ changes }) {
    try {
      await store.applyChanges(changes);
      if (await affectsOwnRounds(store, changes)) {
        onPullNeeded();
      }
    } catch {
      // The pull fetches the same rows and reports the error if it recurs.
      onPullNeeded();
    }
  }

  socket.on("connect", onConnect);
  socket.on("change", handleChanges);
  socket.on("sync:pull", onPullNeeded);
  socket.on("plan:saved", onPullNeeded);
  socket.on("disconnect", (reason) => {
    // A pull tells a lost network from a revoked token or a changed role.
    if (reason !== "io client disconnect") {
      onPullNeeded();
    }
  });

  return {
    presence: presence.state,
    joinIntervention: presence.joinIntervention,
    /** Connects at once, also while socket.io-client is waiting to reconnect. */
    connect() {
      if (!socket.connected) {
        socket.disconnect().connect();
      }
    },
    /** socket.io-client does not reconnect after the server refused or closed the socket. */
    reconnectIfClosed() {
      if (!socket.active) {
        socket.connect();
      }
    },
    disconnect: () => socket.disconnect(),
  };
}
