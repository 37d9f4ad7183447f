export function SitePlansSection() {
  return null;
}
