export function UnitDeadlinesSection() {
  return null;
}
