import { useTranslation } from "react-i18next";

import { CardList, EmptyState, ListRow, Screen, StatusChip } from "../../components/common";
import { StarterChecklistsButton } from "../../components/deadlines/StarterChecklistsButton";
import { getEquipmentIconName } from "../../domain/equipment";
import { useChecklistTemplates } from "../../queries/checklistTemplates";
import { joinDetails } from "../../utils/formatter";

function TemplateRow({ template, onPress }) {
  const { t } = useTranslation();
  const intervalDays = template.default_interval_days;
  return (
    <ListRow
      icon={getEquipmentIconName(template.name)}
      tone={template.retired_on ? "neutral" : "brand"}
      title={template.name}
      subtitle={joinDetails(
        t("checklistTemplates.itemCount", { count: template.items.length }),
        intervalDays && t("equipment.interval", { count: intervalDays }),
      )}
      trailing={
        template.retired_on && <StatusChip tone="neutral" label={t("retirement.retired")} />
      }
      onPress={onPress}
    />
  );
}

export function ChecklistsScreen({ navigation }) {
  const { t } = useTranslation();
  const templatesQuery = useChecklistTemplates();
  const isEmpty = templatesQuery.data?.length === 0;
  const addAction = {
    icon: "add",
    label: t("checklistTemplates.add"),
    onPress: () => navigation.navigate("ChecklistEditor"),
  };

  if (isEmpty) {
    return (
      <Screen title={t("checklistTemplates.title")}>
        <EmptyState
          icon="checkbox"
          title={t("checklistTemplates.emptyTitle")}
          message={t("checklistTemplates.emptyMessage")}
          action={addAction}
        >
          <StarterChecklistsButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t("checklistTemplates.title")}
      layout="list"
      action={addAction}
      query={templatesQuery}
    >
      {(templates) => (
        <CardList
          items={templates}
          renderItem={(template) => (
            <TemplateRow
              template={template}
              onPress={() => navigation.navigate("ChecklistEditor", { templateId: template.id })}
            />
          )}
          footer={<StarterChecklistsButton />}
        />
      )}
    </Screen>
  );
}
