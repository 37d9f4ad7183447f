import { replyWithError } from "../../../dev/fakeApi/faults";
import {
  addDevice,
  createSyncFixture,
  enqueueSite,
  getDeviceBadgeState,
  waitUntil,
} from "../../../dev/testing/syncFixture";

const INTERVENTION_ID = "intervention";

const countSockets = (api) => api.socketServer.sockets.sockets.size;
const getMembers = (device) => device.syncEngine.realtime.presence.getState()[INTERVENTION_ID];
const waitForSite = (device, siteId) => waitUntil(() => device.store.getRow("sites", siteId));

async function startDevices(api, devices) {
  devices.forEach((device) => device.syncEngine.start());
  await waitUntil(() => countSockets(api) === devices.length);
}

async function createSharedIntervention() {
  const { api, device } = await createSyncFixture();
  const colleague = await addDevice(api);
  await startDevices(api, [device, colleague]);
  device.syncEngine.realtime.joinIntervention(INTERVENTION_ID);
  colleague.syncEngine.realtime.joinIntervention(INTERVENTION_ID);
  await waitUntil(() => getMembers(device)?.length === 2);
  return { api, device, colleague };
}

test("a write reaches another device with no manual sync", async () => {
  const { api, device } = await createSyncFixture();
  const colleague = await addDevice(api);
  await startDevices(api, [device, colleague]);

  const siteId = await enqueueSite(device.store, "Depot");
  await waitForSite(colleague, siteId);

  expect((await colleague.store.getRow("sites", siteId)).name).toBe("Depot");
});

test("returning from the background reconnects the socket and pulls", async () => {
  const { api, device } = await createSyncFixture();
  await startDevices(api, [device]);
  device.syncEngine.enterBackground();
  await waitUntil(() => countSockets(api) === 0);
  api.database.writeRow("sites", "missed", { id: "missed" });

  await startDevices(api, [device]);
  await waitForSite(device, "missed");

  expect(countSockets(api)).toBe(1);
});

test("a failed push is retried unattended", async () => {
  const { api, device } = await createSyncFixture();
  await startDevices(api, [device]);
  device.syncEngine.enterBackground();
  await device.sync();
  api.scriptRequests("/sync/push", replyWithError(503, "service_unavailable"));

  await enqueueSite(device.store);
  await waitUntil(() => api.database.listRows("sites").length === 1);

  expect(api.countRequests("/sync/push")).toBe(2);
});

test("a change of network abandons a hanging request", async () => {
  const { api, device } = await createSyncFixture();
  await startDevices(api, [device]);
  api.scriptRequests("/sync/push", () => {});
  await enqueueSite(device.store);
  await waitUntil(() => api.countRequests("/sync/push") === 1);

  device.syncEngine.handleNetworkChange();
  await waitUntil(() => getDeviceBadgeState(device) === "upToDate");

  expect(api.database.listRows("sites")).toHaveLength(1);
});

test("a socket that the server closed connects again", async () => {
  const { api, device } = await createSyncFixture();
  await startDevices(api, [device]);

  api.socketServer.disconnectSockets();
  await waitUntil(() => countSockets(api) === 1);

  expect(device.sessionState.getState().isTokenExpired).toBe(false);
});

test("presence follows a colleague into an inspection and back", async () => {
  const { device, colleague } = await createSharedIntervention();
  const getPosition = () =>
    getMembers(device).find(({ user_id }) => user_id === colleague.store.userId).inspection_id;

  const leaveInspection = colleague.syncEngine.realtime.joinIntervention(INTERVENTION_ID, "unit");
  await waitUntil(() => getPosition() === "unit");
  leaveInspection();
  await waitUntil(() => getPosition() === null);

  expect(getMembers(device)).toHaveLength(2);
});

test("presence clears on both sides when a socket disconnects", async () => {
  const { device, colleague } = await createSharedIntervention();

  colleague.syncEngine.enterBackground();
  await waitUntil(() => getMembers(device).length === 1);

  expect(getMembers(colleague)).toBeUndefined();
});

test("a reconnect joins the intervention again and refetches it", async () => {
  const { api, device } = await createSharedIntervention();
  const countRefetches = () => api.countRequests(`/interventions/${INTERVENTION_ID}`);
  // A device that joined before its socket connected has refetched twice.
  await waitUntil(() => countRefetches() >= 2);
  const refetchCount = countRefetches();

  device.syncEngine.handleNetworkChange();
  await waitUntil(() => countRefetches() > refetchCount && getMembers(device)?.length === 2);

  expect(getMembers(device).map(({ user_id }) => user_id)).toContain(device.store.userId);
});
