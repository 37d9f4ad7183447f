import merge from "lodash/merge";

import arCommon from "./ar/common.json";
import arReportDocument from "./ar/reportDocument.json";
import enCommon from "./en/common.json";
import enReportDocument from "./en/reportDocument.json";

/** Translations by language. Each feature has one file per language. */
export const translations = {
  ar: merge(
    {},
    arCommon,
    arReportDocument,
  ),
  en: merge(
    {},
    enCommon,
    enReportDocument,
  ),
};
