import { parseReading } from "../../../domain/numberInput";

const DEFAULT_INTERVAL_DAYS = 365;

/** A replacement copies the old unit, except for what belongs to that one physical device. */
export function buildFormValues({ equipment, replacedEquipment, siteId, params }) {
  const source = equipment ?? replacedEquipment;
  return {
    site_id: siteId,
    system_id: source?.system_id ?? params.systemId ?? null,
    type: source?.type ?? "",
    serial: equipment?.serial ?? "",
    location: source?.location ?? "",
    sort_index: String(source?.sort_index ?? ""),
    checklist_template_id: source?.checklist_template_id ?? null,
    interval_days: String(source?.interval_days ?? DEFAULT_INTERVAL_DAYS),
    last_done: equipment?.last_done ?? null,
    qr_code: source?.qr_code ?? "",
    barcode: source?.barcode ?? "",
    nfc_uid: source?.nfc_uid ?? "",
    ...(params.code && { [params.codeField ?? "qr_code"]: params.code }),
  };
}

/** Converts the form's values to equipment fields. `site_id` follows from the system. */
export function parseFormValues({ site_id, interval_days, sort_index, ...values }) {
  const sortIndex = parseReading(sort_index);
  return {
    ...values,
    interval_days: parseReading(interval_days),
    ...(sortIndex !== null && { sort_index: sortIndex }),
  };
}
