import { createClock } from "../../mobile/src/sync/clock";
import { createNodeDevice } from "../node/createNodeDevice";

/** Syncs the device, and throws if the server refused any of its entries. */
export async function syncDevice(device) {
  await device.sync();
  const refusedEntries = await device.store.queryRows(
    "SELECT table_name, op, error FROM outbox WHERE status != 'settled'",
  );
  if (refusedEntries.length > 0) {
    throw new Error(`The server refused demo entries: ${JSON.stringify(refusedEntries)}`);
  }
}

/** Resolves with a synced device of `member`, which `cleanup` disposes of. */
export async function openDevice({ apiUrl }, member, cleanup) {
  const device = await createNodeDevice({ apiUrl, session: member.session });
  cleanup.add(device.dispose);
  await syncDevice(device);
  return device;
}

/** Returns `store` with its clock stopped at `time`, so that its actions are dated then. */
export function backdateStore(store, time) {
  return { ...store, clock: createClock(() => time.getTime(), 0) };
}
