import { useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "../../components/common";
import { canEditIntervention } from "../../domain/interventions";
import { useVisitForSigning } from "../../queries/signing";
import { useCurrentUser } from "../../queries/users";
import { ClosedVisit } from "./signature/ClosedVisit";
import { SignatureForm } from "./signature/SignatureForm";

export function SignatureScreen({ navigation, route }) {
  const { interventionId, nextRoute } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const visitQuery = useVisitForSigning(interventionId);
  const visit = visitQuery.data;
  const isComplete = visit?.units.every((unit) => unit.blockers.length === 0) ?? false;
  // A colleague's later work must not take the form away from the signer.
  const [wasComplete, setWasComplete] = useState(false);
  if (isComplete && !wasComplete) setWasComplete(true);

  // On iOS, a stroke that starts near the edge would otherwise swipe back.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (!visit) return <Screen title={t("signature.title")} query={visitQuery} />;
  if (visit.closingReport) return <ClosedVisit visit={visit} nextRoute={nextRoute} />;

  const canSign = canEditIntervention(user, visit.intervention, visit.round);
  if (canSign && wasComplete) return <SignatureForm visit={visit} isComplete={isComplete} />;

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
