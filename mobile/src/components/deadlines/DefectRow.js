import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getDefectStatus, SEVERITY_APPEARANCES } from "../../domain/defects";
import { getEquipmentIdentifier } from "../../domain/equipment";
import { useFormat } from "../../hooks/useFormat";
import { useOrganisation } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";
import { ListRow, StatusChip, Text } from "../common";

export const DEFECT_STATUS_APPEARANCES = {
  open: { icon: "flag", tone: "error" },
  in_repair: { icon: "construct", tone: "warning" },
  repaired: { icon: "checkmark", tone: "success" },
  dismissed: { icon: "close", tone: "neutral" },
};

export function SeverityChip({ severity }) {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`defects.severities.${severity}`)}
      tone={SEVERITY_APPEARANCES[severity].tone}
      isSolid={severity === "critical"}
    />
  );
}

/**
 * A ListRow that opens a defect. It names the unit if a query added `equipment` and `site_name`.
 * With `interventionId`, the defect can be marked as repaired in that intervention.
 */
export function DefectRow({ defect, interventionId }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const timeZone = useOrganisation()?.time_zone;
  const { equipment } = defect;
  const status = getDefectStatus(defect);
  const appearance =
    status === "open" ? SEVERITY_APPEARANCES[defect.severity] : DEFECT_STATUS_APPEARANCES[status];
  const statusText = joinDetails(
    t("defects.raisedOn", { date: formatDate(defect.raised_at, "medium", timeZone) }),
    status !== "open" && t(`defects.statuses.${status}`),
  );
  const unitText = equipment && joinDetails(getEquipmentIdentifier(equipment), defect.site_name);
  return (
    <ListRow
      {...appearance}
      title={equipment ? equipment.type : defect.description}
      subtitle={unitText}
      trailing={defect.resolved_at ? undefined : <SeverityChip severity={defect.severity} />}
      onPress={() => navigation.navigate("DefectDetail", { defectId: defect.id, interventionId })}
    >
      {equipment && (
        <Text variant="captionStrong" numberOfLines={3}>
          {defect.description}
        </Text>
      )}
      <Text variant="caption">{statusText}</Text>
    </ListRow>
  );
}
