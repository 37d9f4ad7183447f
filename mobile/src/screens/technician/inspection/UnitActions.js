import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { removeInspection, updateInspection } from "../../../actions/inspections";
import { ListRow, RowCard, useConfirm } from "../../../components/common";
import { isUnreachedOutcome } from "../../../domain/checklists";
import { useAction } from "../../../hooks/useAction";

export function UnitActions({ checklist, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const update = useAction(updateInspection);
  const remove = useAction(removeInspection);
  const { inspection, equipment, isUntouched } = checklist;

  function replaceUnit() {
    navigation.navigate("EquipmentForm", {
      replacedEquipmentId: equipment.id,
      interventionId: inspection.intervention_id,
    });
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t("inspections.removeTitle"),
      message: t("inspections.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed && (await remove.run(inspection.id)).isSaved) navigation.goBack();
  }

  return (
    <RowCard>
      {isEditable && !isUnreachedOutcome(inspection.outcome) && (
        <ListRow
          icon="lock-closed-outline"
          tone="warning"
          title={t("inspections.cannotCheck")}
          subtitle={t("inspections.cannotCheckHint")}
          onPress={() => update.run(inspection.id, { outcome: "not_accessible" })}
        />
      )}
      {isEditable && !equipment.retired_on && (
        <ListRow icon="swap-horizontal" title={t("inspections.replace")} onPress={replaceUnit} />
      )}
      <ListRow
        icon="time-outline"
        title={t("inspections.equipmentDetails")}
        onPress={() => navigation.navigate("EquipmentDetail", { equipmentId: equipment.id })}
      />
      {isEditable && isUntouched && (
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t("inspections.remove")}
          onPress={confirmRemoval}
        />
      )}
    </RowCard>
  );
}
