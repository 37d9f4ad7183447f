import { v5 as createUuidV5 } from "uuid";

// Devices that create the same record independently must agree on its id.
const NAMESPACE = "6f1d3c0e-8a54-4b7e-9c21-5d0b7a9e4f63";

function deriveId(...nameParts) {
  return createUuidV5(nameParts.join(":"), NAMESPACE);
}

export function deriveInterventionId(roundStopId, cancellationCount) {
  return deriveId("intervention", roundStopId, cancellationCount);
}

export function deriveInspectionId(interventionId, equipmentId) {
  return deriveId("inspection", interventionId, equipmentId);
}

export function deriveInvoiceId(reportId) {
  return deriveId("invoice", reportId);
}

/** The id of the defect that signing raises for a failed inspection. */
export function deriveDefectId(inspectionId) {
  return deriveId("defect", inspectionId);
}

/** The id of the deadline that new equipment gets from its template's `default_deadlines[index]`. */
export function deriveEquipmentDeadlineId(equipmentId, index) {
  return deriveId("equipment_deadline", equipmentId, index);
}
