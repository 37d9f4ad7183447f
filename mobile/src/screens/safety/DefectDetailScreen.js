import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { addDefectPhoto, reopenDefect } from "../../actions/defects";
import { Button, Card, ListRow, RowCard, Screen } from "../../components/common";
import { RepairSwitch } from "../../components/deadlines/RepairSwitch";
import { PhotoButtons } from "../../components/media/PhotoButtons";
import { MAX_PHOTOS_PER_ITEM } from "../../domain/checklists";
import { getDefectStatus } from "../../domain/defects";
import { getEquipmentIconName, getEquipmentIdentifier } from "../../domain/equipment";
import { canDoFieldWork, isOfficeRole } from "../../domain/roles";
import { useAction } from "../../hooks/useAction";
import { useEditableIntervention } from "../../hooks/useEditableIntervention";
import { useDefectDetail } from "../../queries/defects";
import { useCurrentUser } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";
import { DefectSummary } from "./defectDetail/DefectSummary";
import { DismissalSheet } from "./defectDetail/DismissalSheet";

function RelatedRows({ defect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { equipment } = defect;
  const visits = [
    { key: "raisingVisit", icon: "clipboard", interventionId: defect.raised_intervention_id },
    { key: "repairVisit", icon: "construct", interventionId: defect.resolved_intervention_id },
  ].filter(({ interventionId }) => interventionId);
  return (
    <RowCard>
      <ListRow
        icon={getEquipmentIconName(equipment.type)}
        title={equipment.type}
        subtitle={joinDetails(getEquipmentIdentifier(equipment), equipment.location)}
        onPress={() => navigation.navigate("EquipmentDetail", { equipmentId: equipment.id })}
      />
      {visits.map(({ key, icon, interventionId }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`defects.${key}`)}
          onPress={() => navigation.navigate("Intervention", { interventionId })}
        />
      ))}
    </RowCard>
  );
}

function OfficeActions({ defect }) {
  const { t } = useTranslation();
  const [isDismissing, setIsDismissing] = useState(false);
  const reopen = useAction(reopenDefect);
  return (
    <>
      {getDefectStatus(defect) === "dismissed" && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t("defects.reopen")}
          onPress={() => reopen.run(defect.id)}
        />
      )}
      {!defect.resolved_at && (
        <Button
          variant="dangerTinted"
          icon="close-circle-outline"
          label={t("defects.dismiss")}
          onPress={() => setIsDismissing(true)}
        />
      )}
      {isDismissing && (
        <DismissalSheet defectId={defect.id} onClose={() => setIsDismissing(false)} />
      )}
    </>
  );
}

/** The param `interventionId` is the visit from which the user came, if any. */
export function DefectDetailScreen({ navigation, route }) {
  const { defectId, interventionId } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const defectQuery = useDefectDetail(defectId);
  const defect = defectQuery.data;
  const addPhoto = useAction(addDefectPhoto);
  const { intervention, isEditable } = useEditableIntervention(
    interventionId ?? defect?.resolved_intervention_id,
  );
  const isOpen = Boolean(defect) && !defect.resolved_at;
  const canMarkRepaired = isOpen && isEditable && intervention.site_id === defect.site_id;
  const canStartRepair = isOpen && !canMarkRepaired && canDoFieldWork(user?.role);
  const canAddPhoto =
    isOpen &&
    defect.photo_ids.length < MAX_PHOTOS_PER_ITEM &&
    (canDoFieldWork(user?.role) || defect.raised_by === user?.id);

  const editAction = {
    icon: "create-outline",
    label: t("defects.edit"),
    onPress: () => navigation.navigate("DefectForm", { defectId }),
  };
  const repairButton = (
    <Button
      isFlexible
      icon="construct"
      label={t("defects.startRepair")}
      onPress={() =>
        navigation.navigate("NewIntervention", { siteId: defect.site_id, defectIds: [defectId] })
      }
    />
  );

  return (
    <Screen
      isNarrow
      title={t("defects.defect")}
      subtitle={defect?.site_name}
      action={isOpen && isOfficeRole(user?.role) ? editAction : undefined}
      footer={canStartRepair && repairButton}
      query={defectQuery}
    >
      {() => (
        <>
          <DefectSummary defect={defect} />
          {canMarkRepaired && (
            <Card>
              <RepairSwitch defect={defect} interventionId={intervention.id} />
            </Card>
          )}
          <RelatedRows defect={defect} />
          {canAddPhoto && <PhotoButtons onPhoto={(source) => addPhoto.run({ defectId, source })} />}
          {isOfficeRole(user?.role) && <OfficeActions defect={defect} />}
        </>
      )}
    </Screen>
  );
}
