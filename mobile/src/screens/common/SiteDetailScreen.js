import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, CardList, Screen, TabStrip } from "../../components/common";
import { SitePlansSection } from "../../components/plans/SitePlansSection";
import { HistoryRow } from "../../components/sites/HistoryRow";
import { HistoryStatus } from "../../components/sites/HistoryStatus";
import { canDoFieldWork, isOfficeRole } from "../../domain/roles";
import { useSiteHistory } from "../../queries/history";
import { useSiteDetail } from "../../queries/sites";
import { useCurrentUser } from "../../queries/users";
import { SiteEquipmentList } from "./siteDetail/SiteEquipmentList";
import { SiteHero } from "./siteDetail/SiteHero";
import { SiteInformation } from "./siteDetail/SiteInformation";

const TAB_NAMES = ["equipment", "details", "plans", "history"];

function SiteHistoryList({ siteId }) {
  const history = useSiteHistory(siteId);
  return (
    <CardList
      items={history.interventions}
      renderItem={(intervention) => <HistoryRow intervention={intervention} />}
      footer={<HistoryStatus history={history} />}
    />
  );
}

export function SiteDetailScreen({ navigation, route }) {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const role = useCurrentUser()?.role;
  const [tabName, setTabName] = useState("equipment");
  const detailQuery = useSiteDetail(siteId);
  const site = detailQuery.data?.site;
  const hasEquipment = detailQuery.data?.equipment.some((unit) => !unit.retired_on);

  const editAction = {
    icon: "create-outline",
    label: t("sites.edit"),
    onPress: () => navigation.navigate("SiteForm", { siteId }),
  };
  const tabStrip = (
    <TabStrip
      tabs={TAB_NAMES.map((value) => ({ value, label: t(`sites.tabs.${value}`) }))}
      value={tabName}
      onChange={setTabName}
    />
  );
  const startButton = (
    <Button
      isFlexible
      icon="play"
      label={t("sites.startIntervention")}
      onPress={() => navigation.navigate("NewIntervention", { siteId })}
    />
  );

  function renderTab(detail) {
    switch (tabName) {
      case "equipment":
        return <SiteEquipmentList {...detail} hero={<SiteHero site={detail.site} />} />;
      case "details":
        return <SiteInformation site={detail.site} />;
      case "plans":
        return <SitePlansSection site={detail.site} />;
      default:
        return <SiteHistoryList siteId={siteId} />;
    }
  }

  return (
    <Screen
      title={site?.name ?? t("sites.site")}
      layout={tabName === "equipment" || tabName === "history" ? "list" : "scroll"}
      action={site && isOfficeRole(role) ? editAction : undefined}
      toolbar={site && tabStrip}
      footer={hasEquipment && canDoFieldWork(role) && startButton}
      query={detailQuery}
    >
      {renderTab}
    </Screen>
  );
}
