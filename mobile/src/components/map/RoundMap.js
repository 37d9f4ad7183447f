export function RoundMap() {
  return null;
}
