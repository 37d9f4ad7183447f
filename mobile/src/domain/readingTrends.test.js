import { buildReadingTrends, getTrendAxis } from "./readingTrends";

const PRESSURE = { key: "pressure", type: "number", unit: "bar", min: 12, max: 16 };

function buildInspection(day, valueByTime, item = PRESSURE) {
  const answers = Object.entries(valueByTime).map(([time, value]) => ({
    id: time,
    item_key: item.key,
    value,
    answered_at: `${day}T${time}:00.000Z`,
  }));
  return { signed_at: `${day}T12:00:00.000Z`, items: [item], answers };
}

function listTrendValues(inspections) {
  return buildReadingTrends(inspections).map(({ readings }) => readings.map(({ value }) => value));
}

test("a trend holds the last reading before each signing", () => {
  const inspections = [
    buildInspection("2026-01-10", { "09:00": 41, "09:01": 14.1 }),
    buildInspection("2026-07-10", { "09:00": 0, "13:00": 15 }),
  ];

  expect(listTrendValues(inspections)).toEqual([[14.1, 0]]);
});

test("a changed unit starts a new trend", () => {
  const inspections = [
    buildInspection("2026-01-10", { "09:00": 14 }),
    buildInspection("2026-07-10", { "09:00": 203 }, { ...PRESSURE, unit: "psi" }),
  ];

  expect(listTrendValues(inspections)).toEqual([[14], [203]]);
});

test("the axis of one reading without a range has a height", () => {
  expect(getTrendAxis([{ value: 5 }], { min: null, max: null })).toEqual({ bottom: 4, top: 6 });
});
