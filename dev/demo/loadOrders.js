import { subDays } from "date-fns";

import { createOrder, setOrderStatus } from "../../mobile/src/actions/orders";
import { buildPricedPart } from "../../mobile/src/domain/orders";
import { findEquipmentByCode } from "../../mobile/src/queries/equipmentCodes";
import { findPartByCode } from "../../mobile/src/queries/parts";
import { backdateStore } from "./devices";

const ORDERS = [
  { ageDays: 9, partCode: "HR-30", equipmentCode: "EQ-0074", isApproved: true },
  { ageDays: 2, partCode: "DC-03", equipmentCode: "EQ-0166", isApproved: false },
];

/** Orders the parts for two of the open defects in an office `store`. */
export async function loadOrders(store) {
  for (const { ageDays, partCode, equipmentCode, isApproved } of ORDERS) {
    const equipment = await findEquipmentByCode(store, equipmentCode);
    const orderId = await createOrder(backdateStore(store, subDays(new Date(), ageDays)), {
      site_id: equipment.site_id,
      lines: [buildPricedPart(await findPartByCode(store, partCode), 1)],
      status: "submitted",
      note: `For ${equipmentCode}, ${equipment.location}`,
    });
    if (isApproved)
      await setOrderStatus(store, await store.getRow("part_orders", orderId), "approved");
  }
}
