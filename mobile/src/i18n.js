import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { translations } from "./locales";

export const DEFAULT_LANGUAGE = "en";

/** Each language's name is written in that language. */
export const LANGUAGES = [
  { code: "en", name: "English" },
  { code: "ar", name: "العربية" },
];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: translations.en }, ar: { translation: translations.ar } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React renders strings as text, and documents escape what they interpolate.
  interpolation: { escapeValue: false },
});
