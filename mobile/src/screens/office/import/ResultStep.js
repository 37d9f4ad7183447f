import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "../../../components/common";

export function ResultStep({ kind, importState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, preview } = importState.file;
  const buildAction = (icon, labelKey, routeName) => ({
    icon,
    label: t(labelKey),
    onPress: () => navigation.replace(routeName),
  });
  const actions =
    kind === "parts"
      ? { action: { icon: "checkmark", label: t("common.done"), onPress: navigation.goBack } }
      : {
          action: buildAction("calendar-outline", "imports.result.planRounds", "PlanRounds"),
          secondaryAction: buildAction("qr-code-outline", "imports.result.printLabels", "Labels"),
        };

  return (
    <Screen title={t("imports.title")} subtitle={name} isNarrow>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t("imports.result.title", { count: preview.row_count - preview.invalid_row_count })}
        message={t("imports.result.message", {
          added: preview.counts.new_count,
          matched: preview.counts.existing_count,
          skipped: preview.invalid_row_count,
        })}
        {...actions}
      />
    </Screen>
  );
}
