import merge from "lodash/merge";

import arAccounts from "./ar/accounts.json";
import arAttachments from "./ar/attachments.json";
import arChecklistTemplates from "./ar/checklistTemplates.json";
import arCommon from "./ar/common.json";
import arDeadlines from "./ar/deadlines.json";
import arDefects from "./ar/defects.json";
import arEquipment from "./ar/equipment.json";
import arFloorPlans from "./ar/floorPlans.json";
import arImports from "./ar/imports.json";
import arInspections from "./ar/inspections.json";
import arInterventions from "./ar/interventions.json";
import arLabels from "./ar/labels.json";
import arMap from "./ar/map.json";
import arMoney from "./ar/money.json";
import arNavigation from "./ar/navigation.json";
import arPhotos from "./ar/photos.json";
import arPlatform from "./ar/platform.json";
import arRegister from "./ar/register.json";
import arReportDocument from "./ar/reportDocument.json";
import arRounds from "./ar/rounds.json";
import arScan from "./ar/scan.json";
import arSearch from "./ar/search.json";
import arSigning from "./ar/signing.json";
import arSites from "./ar/sites.json";
import arStarterChecklists from "./ar/starterChecklists.json";
import arSync from "./ar/sync.json";
import enAccounts from "./en/accounts.json";
import enAttachments from "./en/attachments.json";
import enChecklistTemplates from "./en/checklistTemplates.json";
import enCommon from "./en/common.json";
import enDeadlines from "./en/deadlines.json";
import enDefects from "./en/defects.json";
import enEquipment from "./en/equipment.json";
import enFloorPlans from "./en/floorPlans.json";
import enImports from "./en/imports.json";
import enInspections from "./en/inspections.json";
import enInterventions from "./en/interventions.json";
import enLabels from "./en/labels.json";
import enMap from "./en/map.json";
import enMoney from "./en/money.json";
import enNavigation from "./en/navigation.json";
import enPhotos from "./en/photos.json";
import enPlatform from "./en/platform.json";
import enRegister from "./en/register.json";
import enReportDocument from "./en/reportDocument.json";
import enRounds from "./en/rounds.json";
import enScan from "./en/scan.json";
import enSearch from "./en/search.json";
import enSigning from "./en/signing.json";
import enSites from "./en/sites.json";
import enStarterChecklists from "./en/starterChecklists.json";
import enSync from "./en/sync.json";

/** Translations by language. Each feature has one file per language. */
export const translations = {
  ar: merge(
    {},
    arAccounts,
    arAttachments,
    arChecklistTemplates,
    arCommon,
    arDeadlines,
    arDefects,
    arEquipment,
    arFloorPlans,
    arImports,
    arInspections,
    arInterventions,
    arLabels,
    arMap,
    arMoney,
    arNavigation,
    arPhotos,
    arPlatform,
    arRegister,
    arReportDocument,
    arRounds,
    arScan,
    arSearch,
    arSigning,
    arSites,
    arStarterChecklists,
    arSync,
  ),
  en: merge(
    {},
    enAccounts,
    enAttachments,
    enChecklistTemplates,
    enCommon,
    enDeadlines,
    enDefects,
    enEquipment,
    enFloorPlans,
    enImports,
    enInspections,
    enInterventions,
    enLabels,
    enMap,
    enMoney,
    enNavigation,
    enPhotos,
    enPlatform,
    enRegister,
    enReportDocument,
    enRounds,
    enScan,
    enSearch,
    enSigning,
    enSites,
    enStarterChecklists,
    enSync,
  ),
};
