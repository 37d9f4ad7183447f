import memoize from "lodash/memoize";

import { getCurrencyExponent } from "../domain/money";
import { resolveTimeZone } from "../domain/timeZones";
import { i18n } from "../i18n";

// Latin digits in both languages, to match serial numbers, labels and gauges.
const LOCALES = { en: "en-GB", ar: "ar-u-nu-latn" };

const DATE_STYLES = {
  long: { day: "numeric", month: "long", year: "numeric" },
  medium: { day: "numeric", month: "short", year: "numeric" },
  short: { day: "numeric", month: "short" },
  dayMonth: { day: "numeric", month: "long" },
  weekday: { weekday: "long", day: "numeric", month: "long" },
  weekdayShort: { weekday: "short", day: "numeric", month: "short" },
  month: { month: "long", year: "numeric" },
  monthNarrow: { month: "narrow" },
};
const TIME_STYLE = { hour: "2-digit", minute: "2-digit", hourCycle: "h23" };
const DATE_ONLY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_ONLY_PATTERN = /^\d{2}:\d{2}/;
const RIGHT_TO_LEFT_MARK = "\u200f";
const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

function buildFormatter(language) {
  const t = i18n.getFixedT(language);
  const locale = LOCALES[language];
  // Constructing an Intl format costs far more than using one.
  const getDateFormat = memoize(
    (options) => new Intl.DateTimeFormat(locale, options),
    JSON.stringify,
  );
  const getNumberFormat = memoize(
    (options) => new Intl.NumberFormat(locale, options),
    JSON.stringify,
  );

  /** Formats `YYYY-MM-DD` as that calendar day, or a timestamp's day in timeZone. */
  function formatDate(value, style = "long", timeZone = undefined) {
    const options = {
      ...DATE_STYLES[style],
      timeZone: DATE_ONLY_PATTERN.test(value) ? "UTC" : resolveTimeZone(timeZone),
    };
    return getDateFormat(options).format(new Date(value));
  }

  /** Formats `HH:MM`, or a timestamp's time in timeZone (default: the device's). */
  function formatTime(value, timeZone = undefined) {
    if (TIME_ONLY_PATTERN.test(value)) return value.slice(0, 5);
    const options = { ...TIME_STYLE, timeZone: resolveTimeZone(timeZone) };
    return getDateFormat(options).format(new Date(value));
  }

  function formatDateTime(timestamp, timeZone = undefined) {
    return t("format.dateTime", {
      date: formatDate(timestamp, "medium", timeZone),
      time: formatTime(timestamp, timeZone),
    });
  }

  /** dayCount is negative for the past. */
  function formatRelativeDays(dayCount) {
    if (dayCount === 0) return t("format.today");
    if (dayCount === 1) return t("format.tomorrow");
    if (dayCount === -1) return t("format.yesterday");
    return dayCount > 0
      ? t("format.inDays", { count: dayCount })
      : t("format.daysAgo", { count: -dayCount });
  }

  /** Accepts a number or a decimal string. */
  function formatNumber(value, maximumFractionDigits = 6) {
    return getNumberFormat({ maximumFractionDigits }).format(Number(value));
  }

  function formatMoney(amountMinor, currency) {
    const exponent = getCurrencyExponent(currency);
    const options = {
      style: "currency",
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    };
    return getNumberFormat(options).format(amountMinor / 10 ** exponent);
  }

  function formatDistance(metres) {
    const roundedMetres = Math.round(metres / 10) * 10;
    if (roundedMetres < 1000) return t("format.metres", { value: roundedMetres });
    return t("format.kilometres", { value: formatNumber(metres / 1000, metres < 10000 ? 1 : 0) });
  }

  function formatDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t("format.minutes", { minutes });
    return minutes === 0
      ? t("format.hours", { hours })
      : t("format.hoursMinutes", { hours, minutes });
  }

  function formatFileSize(sizeBytes) {
    if (sizeBytes < BYTES_PER_MEGABYTE) {
      return t("format.kilobytes", { value: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) });
    }
    return t("format.megabytes", { value: formatNumber(sizeBytes / BYTES_PER_MEGABYTE, 1) });
  }

  function formatList(items) {
    return items.join(t("format.listSeparator"));
  }

  return {
    formatDate,
    formatTime,
    formatDateTime,
    formatRelativeDays,
    formatNumber,
    formatMoney,
    formatDistance,
    formatDuration,
    formatFileSize,
    formatList,
  };
}

/** Returns the formatters of a language ("en" or "ar"). Needs no React, so documents use it too. */
export const getFormatter = memoize(buildFormatter);

/**
 * Joins the non-empty details of a caption: "EQ-0042 · Corridor". In Arabic each detail is a
 * bidirectional isolate, or a Latin one would capture the number that follows it.
 */
export function joinDetails(...details) {
  const texts = details.filter(Boolean);
  if (i18n.language !== "ar" || texts.length < 2) return texts.join(" · ");
  return RIGHT_TO_LEFT_MARK + texts.map((text) => `\u2068${text}\u2069`).join(" · ");
}
