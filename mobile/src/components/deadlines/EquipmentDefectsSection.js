export function EquipmentDefectsSection() {
  return null;
}
