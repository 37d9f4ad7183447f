import { readValue, writeValue } from "../database/keyValues";
import { pullChanges } from "../services/sync";
import { applyChanges } from "./changes";
import { assertSameEpoch } from "./reload";

async function fetchPage(store, cursor, signal) {
  const page = await pullChanges(store.api, { cursor, signal });
  return { ...page, clockOffsetMs: store.clock.synchronize(page.server_time) };
}

function storePage(store, page) {
  return store.runTransaction(async (transaction) => {
    await applyChanges(transaction, page.changes);
    await writeValue(transaction, "sync_state", "cursor", page.cursor);
    await writeValue(transaction, "sync_state", "epoch", page.epoch);
    await writeValue(transaction, "sync_state", "clock_offset_ms", page.clockOffsetMs);
    if (!page.has_more) {
      await writeValue(transaction, "sync_state", "last_pulled_at", store.clock.getTimestamp());
    }
  });
}

/**
 * Creates pullPage, which fetches the page after the stored cursor, stores both in one transaction,
 * and returns the page. The following page downloads while this one is stored.
 */
export function createPuller(store) {
  let readAhead = null;

  return async function pullPage(signal) {
    const cursor = await readValue(store, "sync_state", "cursor");
    const readAheadPage = readAhead?.cursor === cursor ? await readAhead.pagePromise : null;
    readAhead = null;
    const page = readAheadPage ?? (await fetchPage(store, cursor, signal));
    assertSameEpoch(await readValue(store, "sync_state", "epoch"), page.epoch);
    if (page.has_more) {
      // After a failure the page is fetched again, and that request reports the error.
      const pagePromise = fetchPage(store, page.cursor, signal).catch(() => null);
      readAhead = { cursor: page.cursor, pagePromise };
    }
    // A page that was read ahead never ends the pull: the server may have newer changes by now.
    const storedPage = { ...page, has_more: page.has_more || readAheadPage !== null };
    await storePage(store, storedPage);
    return storedPage;
  };
}
