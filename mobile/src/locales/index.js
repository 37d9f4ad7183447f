import merge from "lodash/merge";


/** Translations by language. Each feature has one file per language. */
export const translations = {
  ar: merge(
    {},
  ),
  en: merge(
    {},
  ),
};
