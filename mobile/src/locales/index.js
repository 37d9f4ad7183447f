import merge from "lodash/merge";

import arCommon from "./ar/common.json";
import arNavigation from "./ar/navigation.json";
import arPlatform from "./ar/platform.json";
import arReportDocument from "./ar/reportDocument.json";
import arRounds from "./ar/rounds.json";
import arSync from "./ar/sync.json";
import enCommon from "./en/common.json";
import enNavigation from "./en/navigation.json";
import enPlatform from "./en/platform.json";
import enReportDocument from "./en/reportDocument.json";
import enRounds from "./en/rounds.json";
import enSync from "./en/sync.json";

/** Translations by language. Each feature has one file per language. */
export const translations = {
  ar: merge(
    {},
    arCommon,
    arNavigation,
    arPlatform,
    arReportDocument,
    arRounds,
    arSync,
  ),
  en: merge(
    {},
    enCommon,
    enNavigation,
    enPlatform,
    enReportDocument,
    enRounds,
    enSync,
  ),
};
