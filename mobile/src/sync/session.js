import { Mutex } from "async-mutex";
import isEqual from "lodash/isEqual";

import { createApiClient } from "../services/api";
import { getUserDirectory } from "./attachmentFiles";
import { openStore } from "./store";
import { createSyncEngine } from "./syncEngine";
import { hasUnsentWork } from "./syncStatus";
import { UNCONFIRMED_SEQ } from "./visibleRows";

/** The secure store's key for the JSON `{token, user, organisation}`. */
export const SESSION_KEY = "session";

const SIGNED_OUT_SESSION = {
  status: "signedOut",
  token: null,
  isTokenExpired: false,
  user: null,
  organisation: null,
  invitations: [],
  store: null,
  syncEngine: null,
};

/** `status` is "loading", "signedOut", "onboarding", "signedIn" or "failed" (with `error`). */
export const INITIAL_SESSION = { ...SIGNED_OUT_SESSION, status: "loading", error: null };

function getDatabaseName(userId) {
  return `roundbook-${userId}.db`;
}

/**
 * Opens and closes the signed-in user's store. Each user has a database and a file directory.
 * @param {object} options
 * @param {import("zustand").StoreApi<object>} options.state starts as INITIAL_SESSION
 * @param {object} options.platform provides `apiUrl`, `secureStore` and `files`
 * @param {Pick<import("expo-sqlite"), "openDatabaseAsync" | "deleteDatabaseAsync">} options.sqlite
 * @param {() => string} options.createId
 * @param {() => number} [options.getSystemTime]
 */
export function createSessionController({ state, platform, sqlite, createId, getSystemTime }) {
  const { apiUrl, secureStore, files } = platform;
  const mutex = new Mutex();
  const getValidToken = () => (state.getState().isTokenExpired ? null : state.getState().token);

  const api = createApiClient({
    apiUrl,
    getToken: () => state.getState().token,
    onTokenRefused() {
      const isOnboarding = state.getState().status === "onboarding";
      state.setState(isOnboarding ? SIGNED_OUT_SESSION : { isTokenExpired: true });
    },
    onTokenRenewed(token) {
      state.setState({ token });
      // If the secure store is locked, the stored token stays valid and is renewed again.
      Promise.allSettled([mutex.runExclusive(() => persistSession(state.getState()))]);
    },
  });

  async function persistSession({ token, user, organisation }) {
    if (user) {
      await secureStore.setItem(SESSION_KEY, JSON.stringify({ token, user, organisation }));
    }
  }

  /** Mirrors the two rows that navigation and formatting need synchronously. */
  async function refreshProfile(store) {
    const rows = {
      user: await store.getCurrentUser(),
      organisation: await store.getOrganisation(),
    };
    for (const [name, row] of Object.entries(rows)) {
      if (row && state.getState().store === store && !isEqual(row, state.getState()[name])) {
        state.setState({ [name]: row });
      }
    }
  }

  async function openUserStore({ token, user, organisation }) {
    const connection = await sqlite.openDatabaseAsync(getDatabaseName(user.id));
    const userId = user.id;
    const store = await openStore({ connection, files, api, userId, createId, getSystemTime });
    if ((await store.getCurrentUser()) === null) {
      const seq = UNCONFIRMED_SEQ;
      await store.applyChanges([
        { table: "users", row_id: userId, seq, payload: user },
        { table: "organisations", row_id: organisation.id, seq, payload: organisation },
      ]);
    }
    store.events.on("commit", (tables) => {
      if (tables.includes("users") || tables.includes("organisations")) {
        // The read fails only if the store was closed meanwhile.
        Promise.allSettled([refreshProfile(store)]);
      }
    });
    state.setState({
      ...SIGNED_OUT_SESSION,
      status: "signedIn",
      token,
      user: await store.getCurrentUser(),
      organisation: (await store.getOrganisation()) ?? organisation,
      store,
      syncEngine: await createSyncEngine(store, { getToken: getValidToken }),
    });
  }

  /** Wipes the user's database and files, unless they hold work that the server lacks. */
  async function closeUserStore() {
    const { store, syncEngine } = state.getState();
    state.setState(SIGNED_OUT_SESSION);
    await secureStore.deleteItem(SESSION_KEY);
    if (store === null) {
      return;
    }
    await syncEngine.stop();
    const mustKeepData = await hasUnsentWork(store);
    await store.close();
    if (!mustKeepData) {
      await sqlite.deleteDatabaseAsync(getDatabaseName(store.userId));
      await files.deleteDirectory(getUserDirectory(store.userId));
    }
  }

  /** Opens the stored session without the network. Does nothing once it has succeeded. */
  async function restoreSession() {
    if (!["loading", "failed"].includes(state.getState().status)) {
      return;
    }
    try {
      const session = JSON.parse(await secureStore.getItem(SESSION_KEY));
      await (session ? openUserStore(session) : state.setState(SIGNED_OUT_SESSION));
    } catch (error) {
      state.setState({ status: "failed", error });
    }
  }

  /** Takes the response to a sign-in, a new organisation or an accepted invitation. */
  async function startSession({ token, user, organisation, invitations = [] }) {
    const { store, syncEngine } = state.getState();
    if (store !== null && store.userId === user?.id) {
      await persistSession({ token, user, organisation });
      state.setState({ status: "signedIn", token, isTokenExpired: false });
      syncEngine.resumeSync();
      return;
    }
    if (store !== null) {
      await closeUserStore();
    }
    if (user) {
      await persistSession({ token, user, organisation });
      await openUserStore({ token, user, organisation });
    } else {
      state.setState({ ...SIGNED_OUT_SESSION, status: "onboarding", token, invitations });
    }
  }

  return {
    api,
    restoreSession: () => mutex.runExclusive(restoreSession),
    startSession: (response) => mutex.runExclusive(() => startSession(response)),
    signOut: () => mutex.runExclusive(closeUserStore),
    /** Shows the sign-in screen after the token was refused. The store stays open. */
    requestSignIn: () => state.setState({ status: "signedOut" }),
    /** Returns from that screen to the app, still without a valid token. */
    cancelSignIn: () => state.setState({ status: "signedIn" }),
  };
}
