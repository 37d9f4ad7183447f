import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { deleteEquipment, restoreEquipment, retireEquipment } from "../../../actions/equipment";
import { Button, Column } from "../../../components/common";
import { RetirementButtons } from "../../../components/sites/RetirementButtons";
import { useStore } from "../../../context/StoreContext";
import { canDoFieldWork, isOfficeRole } from "../../../domain/roles";
import { useCurrentUser } from "../../../queries/users";

export function EquipmentActions({ equipment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const role = useCurrentUser()?.role;
  const canRestore = !equipment.replaced_by_id && !equipment.system?.retired_on;
  const canDelete = !equipment.has_history && !equipment.predecessor && !equipment.successor;

  async function deleteAndLeave() {
    await deleteEquipment(store, equipment);
    navigation.goBack();
  }

  return (
    <Column gap="sm">
      {canDoFieldWork(role) && !equipment.retired_on && (
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t("equipment.replace")}
          onPress={() =>
            navigation.navigate("EquipmentForm", { replacedEquipmentId: equipment.id })
          }
        />
      )}
      {isOfficeRole(role) && (
        <RetirementButtons
          localeKey="equipment"
          name={equipment.type}
          isRetired={Boolean(equipment.retired_on)}
          onRetire={() => retireEquipment(store, equipment)}
          onRestore={canRestore ? () => restoreEquipment(store, equipment) : undefined}
          onDelete={canDelete ? deleteAndLeave : undefined}
        />
      )}
    </Column>
  );
}
