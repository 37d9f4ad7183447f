export function EquipmentDeadlinesSection() {
  return null;
}
