import { getCurrentAnswers } from "./checklists";

/**
 * Collects the readings of each number item. An item whose unit changed starts a new trend, and
 * each reading keeps the `item`, and so the range, that applied when it was taken.
 * @param {{ signed_at: string, items: object[], answers: object[] }[]} inspections oldest first
 * @returns {{ key: string, readings: { value: number, signedAt: string, item: object }[] }[]}
 */
export function buildReadingTrends(inspections) {
  const readingsByKey = new Map();
  for (const { signed_at: signedAt, items, answers } of inspections) {
    const signedAnswers = getCurrentAnswers(answers.filter((row) => row.answered_at <= signedAt));
    for (const item of items) {
      const value = signedAnswers.get(item.key)?.value;
      if (typeof value !== "number") continue;
      const key = JSON.stringify([item.key, item.unit ?? null]);
      readingsByKey.set(key, [...(readingsByKey.get(key) ?? []), { value, signedAt, item }]);
    }
  }
  return [...readingsByKey].map(([key, readings]) => ({ key, readings }));
}

/** Returns a value axis that holds every reading and the limits of `item`, with a margin. */
export function getTrendAxis(readings, item) {
  const values = [...readings.map(({ value }) => value), item.min, item.max].filter(
    Number.isFinite,
  );
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const margin = (highest - lowest) * 0.2 || 1;
  return { bottom: lowest - margin, top: highest + margin };
}
