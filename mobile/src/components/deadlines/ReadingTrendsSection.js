export function ReadingTrendsSection() {
  return null;
}
