import { useServerHistory } from "./serverHistory";
import { usePagedStoreQuery, useStoreQuery } from "./storeQuery";

const ORDER_TABLES = ["part_orders", "sites"];
const SELECT_ORDERS = `SELECT o.data, s.name AS site_name
  FROM part_orders AS o LEFT JOIN sites AS s ON s.id = o.site_id`;

export function useOrders(status) {
  return usePagedStoreQuery({
    key: ["orders", status],
    tables: ORDER_TABLES,
    read: (store, limit) =>
      store.queryRows(
        `${SELECT_ORDERS} WHERE ${status ? "o.status = ?" : "? IS NULL"}
         ORDER BY o.created_at DESC, o.id DESC LIMIT ?`,
        [status, limit],
      ),
  });
}

export function useOrderHistory(status) {
  return useServerHistory({ path: "/orders", params: { status } });
}

export function useOrder(orderId) {
  return useStoreQuery({
    key: ["order", orderId],
    tables: ORDER_TABLES,
    read: (store) => store.queryRow(`${SELECT_ORDERS} WHERE o.id = ?`, [orderId]),
  });
}

export function useInterventionOrders(interventionId) {
  return useStoreQuery({
    key: ["interventionOrders", interventionId],
    tables: ORDER_TABLES,
    read: (store) =>
      store.queryRows(`${SELECT_ORDERS} WHERE o.intervention_id = ? ORDER BY o.created_at`, [
        interventionId,
      ]),
  });
}
