// Each predicate takes `user.role`. They decide what the app offers; the server enforces the same.
export const ROLES = ["admin", "dispatcher", "technician", "safety_manager"];

/** Members, organisation settings and cancelling an intervention. */
export function isAdmin(role) {
  return role === "admin";
}

/** Sites, systems, checklists, parts, rounds, imports, order approval and credit notes. */
export function isOfficeRole(role) {
  return role === "admin" || role === "dispatcher";
}

/** Creating equipment, linking codes, editing plans and carrying out interventions. */
export function canDoFieldWork(role) {
  return isOfficeRole(role) || role === "technician";
}

/** Prices, orders and invoices. */
export function canReadPrices(role) {
  return canDoFieldWork(role);
}
