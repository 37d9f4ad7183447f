export function UnitDefectsSection() {
  return null;
}
