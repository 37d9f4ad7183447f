import { NFC_AVAILABILITY_KEY } from "../../dev/standIns/nfc";
import { createClientAddress } from "../../dev/testing/apiClient";
import { SESSION_KEY } from "../../mobile/src/sync/session";

const LOCALE_BY_LANGUAGE = { en: "en-GB", ar: "ar" };

/**
 * Creates the browser context of one device.
 * @param {object} options also takes any Playwright context option, such as viewport,
 *   colorScheme, permissions or geolocation
 */
export function createDeviceContext(browser, { baseURL, member, language, hasNfc, ...options }) {
  const localStorage = [];
  if (member) localStorage.push({ name: SESSION_KEY, value: JSON.stringify(member.session) });
  if (hasNfc) localStorage.push({ name: NFC_AVAILABILITY_KEY, value: "true" });

  return browser.newContext({
    baseURL,
    locale: LOCALE_BY_LANGUAGE[language],
    extraHTTPHeaders: { "X-Forwarded-For": createClientAddress() },
    storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
    ...options,
  });
}
