import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Column, ListRow, RowCard, SectionHeader, StatusChip } from "../../../components/common";
import { useFormat } from "../../../hooks/useFormat";
import { useOrganisation } from "../../../queries/users";

/** The user's unfinished interventions that belong to none of the listed stops. */
export function OtherWork({ interventions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { time_zone } = useOrganisation();
  return (
    <Column>
      <SectionHeader title={t("rounds.today.otherWork")} />
      <RowCard>
        {interventions.map(({ id, site, status, created_at }) => (
          <ListRow
            key={id}
            icon="construct"
            title={site.name}
            subtitle={formatDateTime(created_at, time_zone)}
            trailing={
              <StatusChip
                label={t(`interventionStatuses.${status}`)}
                tone={status === "awaiting_signature" ? "warning" : "brand"}
              />
            }
            onPress={() => navigation.navigate("Intervention", { interventionId: id })}
          />
        ))}
      </RowCard>
    </Column>
  );
}
