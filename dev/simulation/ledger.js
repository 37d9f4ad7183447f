// Records every entry that a device reported as saved, independently of what later happens to it.
import { ATTENTION_STATUSES_SQL, queryEntries } from "../../mobile/src/sync/outbox";

export function listAttentionEntryIds(store) {
  return store.queryValues(`SELECT id FROM outbox WHERE status IN ${ATTENTION_STATUSES_SQL}`);
}

export function createLedger() {
  const recordByEntryId = new Map();

  async function recordNewEntries(device) {
    for (const entry of await queryEntries(device.store, "WHERE status = 'pending'")) {
      if (!recordByEntryId.has(entry.id)) recordByEntryId.set(entry.id, { device, entry });
    }
  }

  /** Of entryIds, forgets those that the user's decision removed from the outbox. */
  async function releaseEntries(device, entryIds) {
    const remainingIds = (await device.store.getEntries(entryIds)).map(({ id }) => id);
    entryIds.filter((id) => !remainingIds.includes(id)).forEach((id) => recordByEntryId.delete(id));
  }

  return { recordNewEntries, releaseEntries, listRecords: () => [...recordByEntryId.values()] };
}
