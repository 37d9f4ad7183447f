import { useTranslation } from "react-i18next";

import { Button, CardList, Screen, SectionHeader } from "../../components/common";
import { EquipmentDeadlinesSection } from "../../components/deadlines/EquipmentDeadlinesSection";
import { EquipmentDefectsSection } from "../../components/deadlines/EquipmentDefectsSection";
import { OverdueDeadlinesBanner } from "../../components/deadlines/OverdueDeadlinesBanner";
import { ReadingTrendsSection } from "../../components/deadlines/ReadingTrendsSection";
import { EquipmentPlanCard } from "../../components/plans/EquipmentPlanCard";
import { HistoryRow } from "../../components/sites/HistoryRow";
import { HistoryStatus } from "../../components/sites/HistoryStatus";
import { canDoFieldWork, isOfficeRole } from "../../domain/roles";
import { useEquipmentDetail } from "../../queries/equipment";
import { useEquipmentHistory } from "../../queries/history";
import { useCurrentUser } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";
import { EquipmentActions } from "./equipmentDetail/EquipmentActions";
import { EquipmentFacts } from "./equipmentDetail/EquipmentFacts";
import { NextDueHero } from "./equipmentDetail/NextDueHero";

function EquipmentContent({ equipment }) {
  const { t } = useTranslation();
  const history = useEquipmentHistory(equipment);
  return (
    <CardList
      items={history.interventions}
      renderItem={(intervention) => <HistoryRow isForEquipment intervention={intervention} />}
      header={
        <>
          <OverdueDeadlinesBanner equipment={equipment} />
          <NextDueHero equipment={equipment} />
          <EquipmentDefectsSection equipment={equipment} />
          <EquipmentPlanCard equipment={equipment} />
          <EquipmentFacts equipment={equipment} />
          <EquipmentDeadlinesSection equipment={equipment} />
          <ReadingTrendsSection equipment={equipment} />
          <SectionHeader title={t("history.title")} />
        </>
      }
      footer={
        <>
          <HistoryStatus history={history} />
          <EquipmentActions equipment={equipment} />
        </>
      }
    />
  );
}

export function EquipmentDetailScreen({ navigation, route }) {
  const { equipmentId } = route.params;
  const { t } = useTranslation();
  const role = useCurrentUser()?.role;
  const equipmentQuery = useEquipmentDetail(equipmentId);
  const equipment = equipmentQuery.data;
  const isInService = Boolean(equipment) && !equipment.retired_on;

  const editAction = {
    icon: "create-outline",
    label: t("equipment.edit"),
    onPress: () => navigation.navigate("EquipmentForm", { equipmentId }),
  };
  const startButton = (
    <Button
      isFlexible
      icon="play"
      label={t("sites.startIntervention")}
      onPress={() =>
        navigation.navigate("NewIntervention", {
          siteId: equipment.site_id,
          equipmentIds: [equipmentId],
        })
      }
    />
  );

  return (
    <Screen
      title={equipment?.type ?? t("equipment.title")}
      subtitle={joinDetails(equipment?.site?.name, equipment?.system?.name)}
      layout="list"
      action={isInService && isOfficeRole(role) ? editAction : undefined}
      footer={isInService && canDoFieldWork(role) && startButton}
      query={equipmentQuery}
    >
      {(loadedEquipment) => <EquipmentContent key={equipmentId} equipment={loadedEquipment} />}
    </Screen>
  );
}
