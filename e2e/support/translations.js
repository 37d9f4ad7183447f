import { createInstance } from "i18next";

import { translations } from "../../mobile/src/locales";

/** Returns the app's t() for language, so that one spec can drive every language. */
export function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: translations[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
