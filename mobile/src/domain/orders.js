import { isOfficeRole } from "./roles";

export const ORDER_STATUSES = ["draft", "submitted", "approved", "delivered", "cancelled"];

const TRANSITIONS = {
  draft: { author: ["submitted", "cancelled"], office: ["submitted", "cancelled"] },
  submitted: { author: ["cancelled"], office: ["approved", "cancelled"] },
  approved: { office: ["delivered"] },
};

/** Lists the statuses that `user` may give `order`. The server enforces the same. */
export function listNextOrderStatuses(user, order) {
  const { author = [], office = [] } = TRANSITIONS[order.status] ?? {};
  if (isOfficeRole(user.role)) return office;
  return order.created_by === user.id ? author : [];
}

/** A quantity of a catalogue part at its current code, name and price. */
export function buildPricedPart(part, qty) {
  const { id: partId, code, name, unit_price_minor } = part;
  return { part_id: partId, code, name, qty, unit_price_minor };
}
