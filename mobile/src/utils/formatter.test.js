import { i18n } from "../i18n";
import { getFormatter, joinDetails } from "./formatter";

const english = getFormatter("en");
const arabic = getFormatter("ar");

test.each(["Pacific/Honolulu", "Pacific/Kiritimati"])(
  "a date-only value keeps its day in %s",
  (timeZone) => {
    expect(english.formatDate("2027-01-11", "long", timeZone)).toBe("11 January 2027");
  },
);

test("a timestamp shows the day and time of the given time zone", () => {
  expect(english.formatDateTime("2027-01-11T23:30:00.000Z", "Europe/Rome")).toBe(
    "12 Jan 2027, 00:30",
  );
});

test("a time of day is not shifted by a time zone", () => {
  expect(english.formatTime("08:30", "Asia/Amman")).toBe("08:30");
});

test("Arabic dates use Arabic month names and Latin digits", () => {
  expect(arabic.formatDate("2027-01-11")).toBe("11 يناير 2027");
});

test.each([
  [0, "today"],
  [1, "tomorrow"],
  [-1, "yesterday"],
  [9, "in 9 days"],
  [-12, "12 days ago"],
])("%i days from today reads %s", (dayCount, expected) => {
  expect(english.formatRelativeDays(dayCount)).toBe(expected);
});

test.each([
  [2, "بعد يومين"],
  [9, "بعد 9 أيام"],
  [-12, "قبل 12 يومًا"],
])("%i days from today takes its Arabic plural form", (dayCount, expected) => {
  expect(arabic.formatRelativeDays(dayCount)).toBe(expected);
});

test.each([
  [8540, "EUR", "€85.40"],
  [8540, "JPY", "8,540"],
  [8540, "JOD", "8.540"],
])("%i minor units of %s show as %s", (amountMinor, currency, expected) => {
  expect(english.formatMoney(amountMinor, currency)).toContain(expected);
});

test.each([
  [84, "80 m"],
  [998, "1 km"],
  [2440, "2.4 km"],
  [11200, "11 km"],
])("a distance of %i metres reads %s", (metres, expected) => {
  expect(english.formatDistance(metres)).toBe(expected);
});

test.each([
  [0, "0 min"],
  [60, "1 h"],
  [65, "1 h 5 min"],
])("a duration of %i minutes reads %s", (minutes, expected) => {
  expect(english.formatDuration(minutes)).toBe(expected);
});

test.each([
  [1, "1 KB"],
  [25 * 1024 * 1024, "25 MB"],
])("a size of %i bytes reads %s", (sizeBytes, expected) => {
  expect(english.formatFileSize(sizeBytes)).toBe(expected);
});

test("a caption leaves out missing details", () => {
  expect(joinDetails("EQ-0042", null, "", "Corridor")).toBe("EQ-0042 · Corridor");
});

describe("in Arabic", () => {
  beforeEach(() => i18n.changeLanguage("ar"));
  afterEach(() => i18n.changeLanguage("en"));

  test("each detail of a caption is a bidirectional isolate", () => {
    expect(joinDetails("Quay Street", "2 كم")).toBe(
      "\u200f\u2068Quay Street\u2069 · \u20682 كم\u2069",
    );
  });
});
