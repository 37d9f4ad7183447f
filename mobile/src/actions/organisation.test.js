import {
  createTestStore,
  listOutboxEntries,
  TEST_ORGANISATION as organisation,
} from "../../../dev/testing/testStore";
import { updateOrganisation } from "./organisation";

const LOGO_SOURCE = { text: "logo", kind: "photo", fileName: "logo.png", mimeType: "image/png" };

let store;
beforeEach(async () => {
  store = await createTestStore({ user: { role: "admin" } });
});

test("only the changed fields are sent", async () => {
  const fields = { name: organisation.name, tax_rate_pct: "8.1" };

  await updateOrganisation(store, { organisation, fields });

  const [entry] = await listOutboxEntries(store);
  expect(entry.payload).toEqual({ tax_rate_pct: "8.1" });
});

test("an unchanged form makes no entry", async () => {
  await updateOrganisation(store, { organisation, fields: { name: organisation.name } });

  expect(await listOutboxEntries(store)).toEqual([]);
});

test("a new logo is readable before it has synced", async () => {
  await updateOrganisation(store, { organisation, fields: {}, logoSource: LOGO_SOURCE });

  const { logo_attachment_id: attachmentId } = await store.getOrganisation();
  expect(await store.readAttachmentBase64(attachmentId)).toBe(btoa("logo"));
});

test("a null source removes the logo", async () => {
  await updateOrganisation(store, { organisation, fields: {}, logoSource: LOGO_SOURCE });

  await updateOrganisation(store, { organisation, fields: {}, logoSource: null });

  expect((await store.getOrganisation()).logo_attachment_id).toBeNull();
});
