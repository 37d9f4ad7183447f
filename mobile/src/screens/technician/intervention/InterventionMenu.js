import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { cancelIntervention, setInterventionBillable } from "../../../actions/interventions";
import { Card, Sheet, useConfirm } from "../../../components/common";
import { SheetMenu } from "../../../components/common/SheetMenu";
import { SwitchField } from "../../../components/forms";
import { isAdmin } from "../../../domain/roles";
import { useAction } from "../../../hooks/useAction";
import { useCurrentUser } from "../../../queries/users";

/** Mount it while it is open. */
export function InterventionMenu({ intervention, isEditable, onAddEquipment, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { role } = useCurrentUser();
  const cancel = useAction(cancelIntervention);
  const setBillable = useAction(setInterventionBillable);
  const { id: interventionId, site_id: siteId } = intervention;

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t("interventions.cancelTitle"),
      message: t("interventions.cancelMessage"),
      confirmLabel: t("interventions.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) await cancel.run(intervention);
  }

  const actions = [
    isEditable && { icon: "add", title: t("interventions.addEquipment"), onPress: onAddEquipment },
    isEditable && {
      icon: "cube-outline",
      title: t("interventions.createEquipment"),
      onPress: () => navigation.navigate("EquipmentForm", { siteId, interventionId }),
    },
    {
      icon: "business-outline",
      title: t("interventions.siteDetails"),
      onPress: () => navigation.navigate("SiteDetail", { siteId }),
    },
    isEditable &&
      isAdmin(role) && {
        icon: "close-circle-outline",
        tone: "error",
        title: t("interventions.cancel"),
        onPress: confirmCancellation,
      },
  ];

  return (
    <Sheet isVisible title={t("interventions.title")} onClose={onClose}>
      <SheetMenu actions={actions} onClose={onClose} />
      {isEditable && (
        <Card>
          <SwitchField
            label={t("interventions.billable")}
            hint={t("interventions.billableHint")}
            value={intervention.is_billable}
            onChange={(isBillable) => setBillable.run({ interventionId, isBillable })}
          />
        </Card>
      )}
    </Sheet>
  );
}
