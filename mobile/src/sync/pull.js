import { readValue, writeValue } from "../database/keyValues";
import { pullChanges } from "../services/sync";
import { applyChanges } from "./changes";
import { assertSameEpoch } from "./reload";

/** Fetches the page after the stored cursor, stores both in one transaction, and returns it. */
export async function pullPage(store, signal) {
  const cursor = await readValue(store, "sync_state", "cursor");
  const page = await pullChanges(store.api, { cursor, signal });
  const clockOffsetMs = store.clock.synchronize(page.server_time);
  assertSameEpoch(await readValue(store, "sync_state", "epoch"), page.epoch);
  await store.runTransaction(async (transaction) => {
    await applyChanges(transaction, page.changes);
    await writeValue(transaction, "sync_state", "cursor", page.cursor);
    await writeValue(transaction, "sync_state", "epoch", page.epoch);
    await writeValue(transaction, "sync_state", "clock_offset_ms", clockOffsetMs);
    if (!page.has_more) {
      await writeValue(transaction, "sync_state", "last_pulled_at", store.clock.getTimestamp());
    }
  });
  return page;
}
