export function EquipmentPlanCard() {
  return null;
}
