import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useOpenDefectCount } from "../../queries/defects";
import { ListRow, RowCard } from "../common";

/** Leads from a visit to all open defects of its site, also on units that it does not inspect. */
export function SiteDefectsCard({ intervention }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: interventionId, site_id: siteId } = intervention;
  const { data: count } = useOpenDefectCount(siteId);
  if (!count) return null;
  return (
    <RowCard>
      <ListRow
        icon="flag"
        tone="error"
        title={t("defects.openAtSite", { number: count })}
        onPress={() => navigation.navigate("Defects", { siteId, interventionId })}
      />
    </RowCard>
  );
}
