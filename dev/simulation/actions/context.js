import { canEditIntervention } from "../../../mobile/src/domain/interventions";
import { getInterventionContext } from "../../../mobile/src/queries/interventions";

/** Thrown when the device shows nothing that the action applies to. */
export class NoCandidateError extends Error {}

/** Builds the argument of every action: the store, and seeded choices among what it shows. */
export async function createActionContext({ random, devices, transformChanges }, { store }) {
  const user = await store.getCurrentUser();

  function pickCandidate(candidates) {
    if (candidates.length === 0) throw new NoCandidateError();
    return random.pickItem(candidates);
  }

  const listRows = (table, condition = "true", params = []) =>
    store.queryRows(`SELECT data FROM ${table} WHERE ${condition} ORDER BY id`, params);

  async function pickEditableIntervention() {
    const candidates = [];
    for (const { id } of await listRows("interventions")) {
      const { intervention, round } = await getInterventionContext(store, id);
      if (canEditIntervention(user, intervention, round)) candidates.push(intervention);
    }
    return pickCandidate(candidates);
  }

  async function pickRow(table, condition, params) {
    return pickCandidate(await listRows(table, condition, params));
  }

  /** Picks a row of table that belongs to an intervention which the user may edit. */
  async function pickEditableDetail(table, condition = "true") {
    const { id } = await pickEditableIntervention();
    return pickRow(table, `intervention_id = ? AND ${condition}`, [id]);
  }

  /** Stands in for the platform's adapter, with the HTML itself as the PDF. */
  async function createPdf(html) {
    await store.files.writeText("printed.pdf", html);
    return { uri: await store.files.getUri("printed.pdf") };
  }

  return {
    store,
    user,
    random,
    print: { createPdf },
    transformChanges,
    pickCandidate,
    listRows,
    pickRow,
    pickEditableIntervention,
    pickEditableDetail,
    // In device order, because the server's user ids differ between runs of one seed.
    memberIds: devices.map((device) => device.store.userId),
    createPhotoSource: () => ({
      text: random.createText("Pixels"),
      kind: "photo",
      fileName: "photo.jpg",
      mimeType: "image/jpeg",
    }),
  };
}
