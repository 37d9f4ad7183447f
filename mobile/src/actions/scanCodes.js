import { CodedError } from "../domain/errors";
import { listScanCodes } from "../domain/scanCodes";
import { findEquipmentByCode } from "../queries/equipmentCodes";

/**
 * Throws `duplicate_code` if a code in `values` belongs to equipment other than `allowedOwnerId`.
 * The error's details are those that the server sends.
 */
export async function assertCodesAreFree(store, values, allowedOwnerId) {
  for (const { field, code } of listScanCodes(values)) {
    const owner = await findEquipmentByCode(store, code);
    if (owner && owner.id !== allowedOwnerId) {
      const site = await store.getRow("sites", owner.site_id);
      throw new CodedError(
        "duplicate_code",
        `${field} "${code}" belongs to equipment ${owner.id}`,
        {
          field,
          code,
          owner_id: owner.id,
          owner_name: [owner.type, owner.serial, owner.location].filter(Boolean).join(" · "),
          site_name: site?.name,
        },
      );
    }
  }
}

/**
 * Links `code` to equipment, in place of the code that `field` held.
 * @param {{ equipmentId: string, field: "qr_code" | "barcode" | "nfc_uid", code: string }} link
 */
export async function linkScanCode(store, { equipmentId, field, code }) {
  const values = { [field]: code.trim() };
  await assertCodesAreFree(store, values, equipmentId);
  return store.enqueueUpdate("equipment", equipmentId, values);
}
