import merge from "lodash/merge";

import arCommon from "./ar/common.json";
import enCommon from "./en/common.json";

/** Translations by language. Each feature has one file per language. */
export const translations = {
  ar: merge(
    {},
    arCommon,
  ),
  en: merge(
    {},
    enCommon,
  ),
};
