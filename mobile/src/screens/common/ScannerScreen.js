import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "../../components/common";
import { useEditableIntervention } from "../../hooks/useEditableIntervention";
import { PartScanner } from "./scan/PartScanner";
import { UnitScanner } from "./scan/UnitScanner";

/** Scans units for the intervention `interventionId`, or a part if `purpose` is "part". */
export function ScannerScreen({ navigation, route }) {
  const { interventionId, purpose } = route.params;
  const { t } = useTranslation();
  const { query, intervention, site, isEditable } = useEditableIntervention(interventionId);

  if (!isEditable) {
    return (
      <Screen title={t("scan.title")} query={query}>
        {() => (
          <EmptyState
            icon="lock-closed"
            tone="neutral"
            title={t("scan.locked.title")}
            message={t("scan.locked.message")}
            action={{ label: t("scan.locked.back"), onPress: () => navigation.goBack() }}
          />
        )}
      </Screen>
    );
  }
  if (purpose === "part") return <PartScanner intervention={intervention} />;
  return <UnitScanner intervention={intervention} site={site} />;
}
