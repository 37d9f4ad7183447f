import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { setInterventionStatus } from "../../../actions/interventions";
import { Button } from "../../../components/common";
import { canDoFieldWork } from "../../../domain/roles";
import { useAction } from "../../../hooks/useAction";
import { useSigningCheck } from "../../../hooks/useSigningCheck";
import { useClosingReport } from "../../../queries/interventions";
import { useCurrentUser } from "../../../queries/users";

export function WorkFooter({ intervention }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const interventionId = intervention.id;
  const setStatus = useAction(setInterventionStatus);
  const checkReadyToSign = useSigningCheck(interventionId);

  async function openSignature() {
    if (await checkReadyToSign()) navigation.navigate("Signature", { interventionId });
  }

  if (intervention.status === "open") {
    return (
      <Button
        isFlexible
        icon="play"
        label={t("interventions.start")}
        onPress={() => setStatus.run({ interventionId, status: "in_progress" })}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="scan"
        label={t("interventions.scan")}
        onPress={() => navigation.navigate("Scanner", { interventionId })}
      />
      <Button
        isFlexible
        icon="create-outline"
        label={t("interventions.signAndClose")}
        onPress={openSignature}
      />
    </>
  );
}

export function FinishedFooter({ intervention }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const report = useClosingReport(intervention.id);

  function startFollowUp() {
    navigation.navigate("NewIntervention", {
      siteId: intervention.site_id,
      followUpOfId: intervention.id,
    });
  }

  return (
    <>
      {canDoFieldWork(role) && (
        <Button
          isFlexible
          variant="secondary"
          icon="git-branch-outline"
          label={t("interventions.followUp")}
          onPress={startFollowUp}
        />
      )}
      {intervention.status === "closed" && (
        <Button
          isFlexible
          icon="document-text-outline"
          label={t("interventions.openReport")}
          disabled={!report}
          onPress={() => navigation.navigate("ReportDetail", { reportId: report.id })}
        />
      )}
    </>
  );
}
