import { createPusher } from "../../mobile/src/sync/push";

/** Pushes the store's pending entries to a scripted server that gives each of them `result`. */
export async function settleEntries(store, result) {
  const offlineAdapter = store.api.defaults.adapter;
  store.api.defaults.adapter = async (config) => ({
    config,
    status: 200,
    headers: { "content-type": "application/json" },
    data: {
      results: JSON.parse(config.data).entries.map(({ id }) => ({
        id,
        is_applied: false,
        ...result,
      })),
      changes: [],
      epoch: "epoch",
      server_time: store.clock.getTimestamp(),
    },
  });
  await createPusher(store).pushBatch();
  store.api.defaults.adapter = offlineAdapter;
}
