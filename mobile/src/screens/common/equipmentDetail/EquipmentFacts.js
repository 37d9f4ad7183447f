import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, Row, RowCard, StatusChip } from "../../../components/common";
import { isOfficeRole } from "../../../domain/roles";
import { listScanCodes } from "../../../domain/scanCodes";
import { useCurrentUser } from "../../../queries/users";
import { createUseStyles } from "../../../styles";
import { joinDetails } from "../../../utils/formatter";

const CODE_ICONS = { qr_code: "qr-code", barcode: "barcode-outline", nfc_uid: "radio-outline" };

function IdentityChips({ equipment }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const codes = listScanCodes(equipment);
  return (
    <Row isWrapping style={styles.chips}>
      {codes.map(({ field, code }) => (
        <StatusChip key={field} icon={CODE_ICONS[field]} label={code} />
      ))}
      {codes.length === 0 && (
        <StatusChip tone="neutral" icon="qr-code" label={t("equipment.noCode")} />
      )}
      {Boolean(equipment.serial) && (
        <StatusChip label={t("equipment.serial", { serial: equipment.serial })} />
      )}
    </Row>
  );
}

function RelatedUnitRow({ unit, title }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="swap-horizontal"
      title={title}
      subtitle={joinDetails(unit.type, unit.serial)}
      onPress={() => navigation.push("EquipmentDetail", { equipmentId: unit.id })}
    />
  );
}

export function EquipmentFacts({ equipment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEditTemplate = isOfficeRole(useCurrentUser()?.role);
  const { site, template, successor, predecessor } = equipment;
  const openTemplate = () => navigation.navigate("ChecklistEditor", { templateId: template.id });
  return (
    <RowCard>
      <IdentityChips equipment={equipment} />
      {site && (
        <ListRow
          icon="location"
          title={equipment.location ?? site.name}
          subtitle={equipment.location ? site.name : site.address}
          onPress={() => navigation.navigate("SiteDetail", { siteId: site.id }, { pop: true })}
        />
      )}
      {template ? (
        <ListRow
          icon="checkbox"
          title={template.name}
          subtitle={joinDetails(
            t("equipment.checklist"),
            t("checklistTemplates.itemCount", { count: template.items.length }),
          )}
          onPress={canEditTemplate ? openTemplate : undefined}
        />
      ) : (
        <ListRow
          icon="checkbox-outline"
          tone="neutral"
          title={t("equipment.noChecklist")}
          subtitle={t("equipment.noChecklistHint")}
        />
      )}
      {successor && <RelatedUnitRow unit={successor} title={t("equipment.replacedBy")} />}
      {predecessor && <RelatedUnitRow unit={predecessor} title={t("equipment.replaces")} />}
    </RowCard>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({ chips: { paddingVertical: spacing.md } }));
