// Runs the app's actions, store and sync code in Node against the real server.
import { createNodeDevice } from "../dev/node/createNodeDevice";
import { recordValue } from "../mobile/src/actions/answers";
import { createSite } from "../mobile/src/actions/sites";
import { getCurrentAnswers } from "../mobile/src/domain/checklists";
import { listAnswers } from "../mobile/src/queries/inspections";
import { expect, pullRows, test as baseTest } from "./support";
import { changeRole, seedStartedIntervention } from "./support/sync";

const DAY_MS = 24 * 60 * 60 * 1000;

const test = baseTest.extend({
  async openNodeDevice({ server }, use) {
    const devices = [];
    await use(async ({ session }, options) => {
      const device = await createNodeDevice({ apiUrl: server.apiUrl, session, ...options });
      devices.push(device);
      await device.sync();
      return device;
    });
    await Promise.all(devices.map((device) => device.dispose()));
  },
});

const getMembers = (device, interventionId) =>
  device.syncEngine.realtime.presence.getState()[interventionId];

test("an answer reaches a colleague who has the intervention open", async ({
  admin,
  technician,
  openNodeDevice,
}) => {
  const { intervention, inspectionId } = await seedStartedIntervention({ admin, technician });
  const author = await openNodeDevice(technician);
  const colleague = await openNodeDevice(admin);
  colleague.syncEngine.start();
  colleague.syncEngine.realtime.joinIntervention(intervention.id);
  await expect.poll(() => getMembers(colleague, intervention.id)).toHaveLength(1);

  await recordValue(author.store, { inspectionId, itemKey: "seal", value: true });
  await author.sync();

  await expect.poll(() => listAnswers(colleague.store, inspectionId)).toHaveLength(1);
});

test("a later answer outranks one from a clock that is a day ahead", async ({
  admin,
  technician,
  openNodeDevice,
}) => {
  const { inspectionId } = await seedStartedIntervention({ admin, technician });
  let clockErrorMs = 0;
  const first = await openNodeDevice(technician, {
    getSystemTime: () => Date.now() + clockErrorMs,
  });
  clockErrorMs = DAY_MS;
  await recordValue(first.store, { inspectionId, itemKey: "seal", value: true });
  await first.sync();
  const second = await openNodeDevice(technician);

  await recordValue(second.store, { inspectionId, itemKey: "seal", value: false });
  await second.sync();
  await first.sync();

  const answers = await listAnswers(first.store, inspectionId);
  expect(answers).toHaveLength(2);
  expect(getCurrentAnswers(answers).get("seal").value).toBe(false);
});

test("a file goes from one device to another", async ({ admin, technician, openNodeDevice }) => {
  const { intervention } = await seedStartedIntervention({ admin, technician });
  const author = await openNodeDevice(technician);
  const source = { text: "12 bar", kind: "document", fileName: "log.txt", mimeType: "text/plain" };
  const file = await author.store.prepareAttachment(source);
  const owner = { owner_table: "interventions", owner_id: intervention.id };

  await author.store.enqueueAttachment({ ...file, ...owner });
  await author.sync();

  const reader = await openNodeDevice(admin);
  expect(atob(await reader.store.readAttachmentBase64(file.id))).toBe("12 bar");
});

test("a file that is deleted before its upload leaves nothing pending", async ({
  admin,
  technician,
  openNodeDevice,
}) => {
  const { intervention } = await seedStartedIntervention({ admin, technician });
  const device = await openNodeDevice(technician);
  const source = { text: "12 bar", kind: "document", fileName: "log.txt", mimeType: "text/plain" };
  const file = await device.store.prepareAttachment(source);
  const owner = { owner_table: "interventions", owner_id: intervention.id };
  await device.store.enqueueAttachment({ ...file, ...owner });

  await device.store.enqueueDelete("attachments", file.id);
  await device.sync();

  expect(device.getStatus()).toMatchObject({ pendingCount: 0, attentionCount: 0 });
});

test("a change of role reloads the device without the rows that it may no longer read", async ({
  admin,
  dispatcher,
  openNodeDevice,
}) => {
  const device = await openNodeDevice(dispatcher);

  await changeRole(admin, dispatcher, "safety_manager");
  await device.sync();

  expect((await device.store.getCurrentUser()).role).toBe("safety_manager");
  expect((await device.store.getOrganisation()).labour_rate_minor ?? null).toBeNull();
});

test("an entry whose response is lost is applied once", async ({ admin, openNodeDevice }) => {
  const device = await openNodeDevice(admin);
  await createSite(device.store, { name: "Depot" });
  const { interceptRequest } = device;
  device.interceptRequest = async (config, send) => {
    await send(config);
    throw new Error("Network Error");
  };
  await device.syncEngine.syncNow();
  device.interceptRequest = interceptRequest;

  await device.sync();

  expect(await pullRows(admin, "sites")).toHaveLength(1);
  expect(device.getStatus()).toMatchObject({ pendingCount: 0, attentionCount: 0 });
});
