import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "../../components/common";
import { useEditableIntervention } from "../../hooks/useEditableIntervention";
import { UnitScanner } from "./scan/UnitScanner";

/** Scans for the intervention `interventionId`. */
export function ScannerScreen({ navigation, route }) {
  const { interventionId } = route.params;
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
  return <UnitScanner intervention={intervention} site={site} />;
}
