import { isUnreachedOutcome } from "./checklists";

const REFERENCE_LENGTH = 8;

/** A short code that identifies a document on paper before, or without, a number. */
export function getDocumentReference(documentId) {
  return documentId.slice(0, REFERENCE_LENGTH).toUpperCase();
}

/** Returns the count columns of a report for the inspections of its signed content. */
export function countOutcomes(inspections) {
  const outcomes = inspections.map((inspection) => inspection.outcome);
  return {
    passed_count: outcomes.filter((outcome) => outcome === "passed").length,
    failed_count: outcomes.filter((outcome) => outcome === "failed").length,
    unreached_count: outcomes.filter(isUnreachedOutcome).length,
  };
}

/** Lists the ids of the photos that a report shows, without duplicates. */
export function listReportPhotoIds(content) {
  const answerValues = content.inspections.flatMap(({ answers }) =>
    answers.map(({ value }) => value),
  );
  const photoIds = [
    ...answerValues.filter(Array.isArray).flat(),
    ...content.defects.flatMap((defect) => defect.photo_ids),
    ...content.attachments.filter(({ kind }) => kind === "photo").map(({ id }) => id),
  ];
  return [...new Set(photoIds)];
}
