import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "../../components/common";
import { canEditIntervention } from "../../domain/interventions";
import { useClosingReport, useInterventionContext } from "../../queries/interventions";
import { useVisitForSigning } from "../../queries/signing";
import { useCurrentUser } from "../../queries/users";
import { ClosedVisit } from "./signature/ClosedVisit";
import { SignatureForm } from "./signature/SignatureForm";

export function SignatureScreen({ navigation, route }) {
  const { interventionId, nextRoute } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const visitQuery = useVisitForSigning(interventionId);
  const contextQuery = useInterventionContext(interventionId);
  const closingReport = useClosingReport(interventionId);

  // On iOS, a stroke that starts near the edge would otherwise swipe back.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (closingReport) {
    return (
      <ClosedVisit
        reportId={closingReport.id}
        interventionId={interventionId}
        nextRoute={nextRoute}
      />
    );
  }
  const visit = visitQuery.data;
  if (!visit || !contextQuery.data) {
    return <Screen title={t("signature.title")} query={visit ? contextQuery : visitQuery} />;
  }

  const canSign = canEditIntervention(user, visit.intervention, contextQuery.data.round);
  const isComplete = visit.units.every((unit) => unit.blockers.length === 0);
  if (canSign && isComplete) return <SignatureForm visit={visit} />;

  const reason = canSign ? "incomplete" : "readOnly";
  return (
    <Screen title={t("signature.title")} subtitle={visit.site.name}>
      <EmptyState
        icon={canSign ? "list" : "lock-closed"}
        tone="warning"
        title={t(`signature.${reason}Title`)}
        message={t(`signature.${reason}Message`)}
        action={{ label: t("signature.backToVisit"), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
