import memoize from "lodash/memoize";

// Hermes takes time zones from the operating system, which may know only a zone's former name.
const FORMER_NAMES = {
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "America/Punta_Arenas",
  "America/Nuuk": "America/Godthab",
  "Asia/Kathmandu": "Asia/Katmandu",
  "Asia/Kolkata": "Asia/Calcutta",
  "Asia/Yangon": "Asia/Rangoon",
  "Etc/UTC": "UTC",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Kanton": "Pacific/Enderbury",
};

function isSupportedTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
  } catch {
    return false;
  }
}

/**
 * Returns the name that this device's Intl accepts for the IANA zone `timeZone`. If it accepts
 * none, the result is undefined, which selects the device's own zone.
 */
export const resolveTimeZone = memoize((timeZone) =>
  [timeZone, FORMER_NAMES[timeZone]].find(isSupportedTimeZone),
);
