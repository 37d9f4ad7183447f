// Holds the fake API and the real server to the same wire contract. No browser is involved.
import { createHash, randomUUID } from "node:crypto";

import axios from "axios";
import { io } from "socket.io-client";

import { startFakeApi } from "../dev/fakeApi/startFakeApi";
import { createOrganisation, expect, test as baseTest } from "./support";

const FILE_TEXT = "Pressure log";
const FILE_SHA256 = createHash("sha256").update(FILE_TEXT).digest("hex");

const test = baseTest.extend({
  backendName: ["real server", { option: true }],

  async backend({ backendName, server }, use) {
    if (backendName === "real server") {
      const { admin } = await createOrganisation(server);
      return use({ apiUrl: server.apiUrl, token: admin.session.token });
    }
    const fakeApi = await startFakeApi();
    await use({ apiUrl: fakeApi.apiUrl, token: fakeApi.createSession().token });
    await fakeApi.stop();
  },

  api: ({ backend: { apiUrl, token } }, use) =>
    use(
      axios.create({
        baseURL: apiUrl,
        headers: { Authorization: `Bearer ${token}` },
        validateStatus: null,
      }),
    ),

  async socket({ backend: { apiUrl, token } }, use) {
    const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
    const socket = io(origin, { path: pathname, transports: ["websocket"], auth: { token } });
    await waitForEvent(socket, "connect");
    await use(socket);
    socket.disconnect();
  },
});

function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

function buildEntry(table, op, payload, rowId = randomUUID()) {
  const created_at = new Date().toISOString();
  return { id: randomUUID(), table, row_id: rowId, op, payload, created_at };
}

const buildSiteInsert = () => buildEntry("sites", "insert", { name: "Depot", address: "Quay 1" });
const push = async (api, ...entries) => (await api.post("/sync/push", { entries })).data;
const pull = async (api, since) => (await api.get("/sync/pull", { params: { since } })).data;
const findChange = ({ changes }, { row_id }) => changes.find((change) => change.row_id === row_id);

async function insertIntervention(api) {
  const site = buildSiteInsert();
  const intervention = buildEntry("interventions", "insert", { site_id: site.row_id });
  await push(api, site, intervention);
  return intervention.row_id;
}

async function insertAttachment(api) {
  const attachment = buildEntry("attachments", "insert", {
    owner_table: "interventions",
    owner_id: await insertIntervention(api),
    kind: "document",
    file_name: "log.txt",
    mime_type: "text/plain",
    size_bytes: FILE_TEXT.length,
    sha256: FILE_SHA256,
  });
  await push(api, attachment);
  return attachment.row_id;
}

function uploadFile(api, id, text = FILE_TEXT) {
  const form = new FormData();
  form.append("id", id);
  form.append("sha256", FILE_SHA256);
  form.append("file", new Blob([text]), "log.txt");
  return api.post("/attachments", form);
}

for (const backendName of ["real server", "fake API"]) {
  test.describe(`contract of the ${backendName}`, () => {
    test.use({ backendName });

    test("a call without a token gets the error envelope with 401", async ({ api }) => {
      const { status, data } = await api.get("/sync/pull", { headers: { Authorization: null } });

      expect(status).toBe(401);
      expect(data).toEqual({ code: "unauthenticated", message: expect.any(String), details: {} });
    });

    test("a repeated entry gets its first result and the current row", async ({ api }) => {
      const insert = buildSiteInsert();
      await push(api, insert, buildEntry("sites", "update", { name: "Yard" }, insert.row_id));

      const response = await push(api, insert);

      expect(response.results).toEqual([
        { id: insert.id, status: "accepted", is_applied: true, error: null },
      ]);
      expect(findChange(response, insert).payload).toMatchObject({
        name: "Yard",
        address: "Quay 1",
      });
    });

    test("a rejected entry names its missing row and blocks no other", async ({ api }) => {
      const orphan = buildEntry("sites", "update", { name: "Yard" });

      const { results } = await push(api, orphan, buildSiteInsert());

      const details = { table: "sites", row_id: orphan.row_id };
      expect(results).toMatchObject([
        { status: "rejected", is_applied: false, error: { code: "not_found", details } },
        { status: "accepted" },
      ]);
    });

    test("a pull after a cursor holds only later changes, deletions included", async ({ api }) => {
      const insert = buildSiteInsert();
      await push(api, insert);
      const { cursor } = await pull(api);
      await push(api, buildEntry("sites", "delete", {}, insert.row_id));

      expect(await pull(api, cursor)).toMatchObject({
        changes: [{ table: "sites", row_id: insert.row_id, payload: null }],
        has_more: false,
      });
    });

    test("a push for another epoch is refused with the current one", async ({ api }) => {
      const { epoch } = await pull(api);

      const body = { entries: [buildSiteInsert()], epoch: randomUUID() };
      const { status, data } = await api.post("/sync/push", body);

      expect(status).toBe(409);
      expect(data).toMatchObject({ code: "cursor_expired", details: { reason: "epoch", epoch } });
    });

    test("an upload gets 201, its repeat 200, and the bytes come back", async ({ api }) => {
      const id = await insertAttachment(api);

      const responses = [await uploadFile(api, id), await uploadFile(api, id)];

      expect(responses.map(({ status }) => status)).toEqual([201, 200]);
      expect(responses[0].data).toEqual({ id });
      expect((await api.get(`/attachments/${id}`)).data).toBe(FILE_TEXT);
    });

    test("an upload with other bytes than its hash is refused", async ({ api }) => {
      const { data } = await uploadFile(api, await insertAttachment(api), "Pressure l0g");

      expect(data.code).toBe("hash_mismatch");
    });

    test("a write is published as a change event", async ({ api, socket }) => {
      const insert = buildSiteInsert();

      const [event, response] = await Promise.all([
        waitForEvent(socket, "change"),
        push(api, insert),
      ]);

      expect(findChange(event, insert)).toEqual(findChange(response, insert));
    });

    test("joining an intervention returns who is present", async ({ api, socket }) => {
      const intervention_id = await insertIntervention(api);

      const { members } = await socket.emitWithAck("presence:join", { intervention_id });

      expect(members).toEqual([
        { connection_id: socket.id, user_id: expect.any(String), inspection_id: null },
      ]);
    });
  });
}
