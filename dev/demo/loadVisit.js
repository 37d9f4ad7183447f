import { addDays, addMinutes, set, subMinutes } from "date-fns";

import { addPhoto, answerAllFine, recordNote, recordValue } from "../../mobile/src/actions/answers";
import { recordCollection } from "../../mobile/src/actions/collections";
import { updateInspection } from "../../mobile/src/actions/inspections";
import { startStop } from "../../mobile/src/actions/interventions";
import { saveNotes } from "../../mobile/src/actions/notes";
import { addPartLine } from "../../mobile/src/actions/partLines";
import { signReport } from "../../mobile/src/actions/reports";
import { startClock } from "../../mobile/src/actions/timeEntries";
import { buildReportDraft } from "../../mobile/src/documents/report/reportDraft";
import { deriveInvoiceId } from "../../mobile/src/domain/derivedIds";
import { listReportPhotoIds } from "../../mobile/src/domain/reports";
import { findPartByCode } from "../../mobile/src/queries/parts";
import { getVisitForSigning } from "../../mobile/src/queries/signing";
import { CHECKLIST_KEY_BY_TYPE, DEMO_CHECKLISTS } from "./checklists";
import { backdateStore } from "./devices";
import { drawSignature } from "./drawings";

const MINUTES_PER_UNIT = 9;
const TODAYS_START_MINUTES_AGO = 120;

function getStartTime(day) {
  const now = new Date();
  if (day === 0) return subMinutes(now, TODAYS_START_MINUTES_AGO);
  return set(addDays(now, day), { hours: 9, minutes: 10 });
}

/** Returns a value within the item's range that differs by unit and falls as `day` advances. */
function calculateReading({ min, max }, unitIndex, day) {
  const fraction = 0.35 + (unitIndex % 4) * 0.07 - day / 1500;
  return Number((min + (max - min) * fraction).toFixed(1));
}

async function inspectUnit(store, { inspection, equipment }, { visit, unitIndex, images }) {
  const inspectionId = inspection.id;
  const finding = visit.findings?.[equipment.qr_code];
  if (finding?.outcome) {
    await updateInspection(store, inspectionId, finding);
    return;
  }
  if (finding) {
    await recordValue(store, { inspectionId, ...finding });
    await recordNote(store, { inspectionId, ...finding });
  }

  await answerAllFine(store, inspectionId);
  const { items } = DEMO_CHECKLISTS[CHECKLIST_KEY_BY_TYPE[equipment.type]];
  for (const item of items.filter(({ key, required }) => required && key !== finding?.itemKey)) {
    const target = { inspectionId, itemKey: item.key };
    if (item.type === "number") {
      await recordValue(store, { ...target, value: calculateReading(item, unitIndex, visit.day) });
    } else if (item.type === "text") {
      await recordValue(store, { ...target, value: item.sample });
    } else if (item.type === "photo") {
      await addPhoto(store, { ...target, source: images.gauge.source });
    }
  }
}

/** Resolves with the signed draft. */
async function signVisit(store, interventionId, { images, print }) {
  const visit = await getVisitForSigning(store, interventionId);
  const options = { reportId: store.createId(), now: store.clock.getTimestamp(), language: "en" };
  const draft = buildReportDraft(visit, options);
  const imageUriById = new Map([
    [visit.organisation.logo_attachment_id, images.logo.dataUri],
    ...listReportPhotoIds(draft.content).map((id) => [id, images.gauge.dataUri]),
  ]);
  const { contact_name: signerName, contact_email: recipient } = visit.site;
  const signature = { signerName, strokes: drawSignature(signerName) };
  await signReport(store, { draft, imageUriById, ...signature, recipients: [recipient], print });
  return draft;
}

/** Carries out a visit of schedule.js as the first stop of `round`, in its technician's `store`. */
export async function loadVisit(store, { visit, round, media }) {
  const startTime = getStartTime(visit.day);
  const startStore = backdateStore(store, startTime);
  const interventionId = await startStop(startStore, {
    stop: { ...round.stops[0], cancellation_count: 0 },
    round,
  });
  await startClock(startStore, interventionId);

  const { units } = await getVisitForSigning(store, interventionId);
  const getStoreAtUnit = (unitIndex) =>
    backdateStore(store, addMinutes(startTime, (unitIndex + 1) * MINUTES_PER_UNIT));
  for (const [unitIndex, unit] of units.entries()) {
    await inspectUnit(getStoreAtUnit(unitIndex), unit, { visit, unitIndex, images: media.images });
  }

  const endStore = getStoreAtUnit(units.length);
  await saveNotes(endStore, { interventionId, text: visit.notes ?? "", baseText: "" });
  for (const code of visit.partCodes ?? []) {
    await addPartLine(endStore, { interventionId, part: await findPartByCode(store, code) });
  }
  const { reportId, billing } = await signVisit(endStore, interventionId, media);
  if (visit.payment) {
    await recordCollection(endStore, {
      invoiceId: deriveInvoiceId(reportId),
      amountMinor: billing.total_minor,
      ...visit.payment,
    });
  }
}
