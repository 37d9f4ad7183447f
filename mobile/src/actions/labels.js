import { buildLabelCode } from "../domain/labels";
import { findEquipmentByCode } from "../queries/equipmentCodes";

/** The derived code is taken if the unit's label was moved to another unit. */
async function findFreeCode(store, equipmentId) {
  const derivedCode = buildLabelCode(equipmentId);
  const owner = await findEquipmentByCode(store, derivedCode);
  return owner ? buildLabelCode(store.createId()) : derivedCode;
}

/** Gives each of `units` without a `qr_code` a free one, and returns all of them with their code. */
export async function assignLabelCodes(store, units) {
  const labelledUnits = [];
  const updates = [];
  for (const unit of units) {
    const qrCode = unit.qr_code || (await findFreeCode(store, unit.id));
    labelledUnits.push({ ...unit, qr_code: qrCode });
    if (!unit.qr_code) updates.push({ rowId: unit.id, values: { qr_code: qrCode } });
  }
  await store.enqueueUpdates("equipment", updates);
  return labelledUnits;
}
