import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { moveToFollowUp } from "../../actions/followUps";
import { createIntervention } from "../../actions/interventions";
import { Banner, Card } from "../../components/common";
import { buildFieldRules, FormField, FormScreen, FormSwitchField } from "../../components/forms";
import { SitePicker } from "../../components/forms/SitePicker";
import { getLastCoveredDueDate } from "../../domain/stops";
import { getEarliestDue } from "../../domain/unitStates";
import { useAction } from "../../hooks/useAction";
import { useInspectableEquipment } from "../../queries/inspections";
import { useMovedWork } from "../../queries/movedWork";
import { useRow } from "../../queries/storeQuery";
import { usePresence } from "../../queries/syncState";
import { useToday } from "../../queries/useToday";
import { EquipmentSelectionField } from "./intervention/EquipmentSelectionField";

function MovedWorkBanner({ originalId, entryIds }) {
  const { t } = useTranslation();
  // Refetches the original, whose signed report decides what is left out.
  usePresence(originalId);
  const { data: work } = useMovedWork(originalId, entryIds);
  if (!work) return null;
  const lines = ["moved", "redundant", "kept"]
    .filter((group) => work[group].length > 0)
    .map((group) => t(`newIntervention.movedWork.${group}`, { number: work[group].length }));
  return (
    <Banner
      icon="git-branch-outline"
      title={t("newIntervention.movedWork.title")}
      message={lines.join("\n")}
    />
  );
}

/** Starts work outside a round: an inspection, a repair of `defectIds`, or a follow-up. */
export function NewInterventionScreen({ navigation, route }) {
  const {
    siteId: fixedSiteId,
    equipmentIds,
    followUpOfId,
    defectIds,
    movedEntryIds,
  } = route.params ?? {};
  const { t } = useTranslation();
  const create = useAction(movedEntryIds ? moveToFollowUp : createIntervention);
  const isRepair = defectIds?.length > 0;
  const form = useForm({
    defaultValues: {
      siteId: fixedSiteId ?? null,
      // Null selects the equipment that is due.
      equipmentIds: equipmentIds ?? (isRepair || followUpOfId ? [] : null),
      isBillable: true,
    },
  });
  const [siteId, pickedIds] = useWatch({ control: form.control, name: ["siteId", "equipmentIds"] });
  const { data: site } = useRow("sites", fixedSiteId);
  const siteEquipment = useInspectableEquipment(siteId).data ?? [];
  const lastDueDate = getLastCoveredDueDate(useToday());
  const dueIds = siteEquipment
    .filter((row) => getEarliestDue(row) <= lastDueDate)
    .map(({ id }) => id);
  const selectedIds = pickedIds ?? dueIds;

  async function startIntervention({ isBillable }) {
    const { isSaved, result: interventionId } = await create.run({
      siteId,
      equipmentIds: selectedIds,
      isBillable,
      followUpOfId,
      defectIds,
      movedEntryIds,
    });
    if (isSaved) navigation.replace("Intervention", { interventionId });
  }

  return (
    <FormScreen
      title={t(followUpOfId ? "newIntervention.followUpTitle" : "newIntervention.title")}
      subtitle={site?.name}
      form={form}
      submitIcon="play"
      submitLabel={t("newIntervention.start")}
      onSubmit={startIntervention}
    >
      {movedEntryIds && <MovedWorkBanner originalId={followUpOfId} entryIds={movedEntryIds} />}
      {followUpOfId && !movedEntryIds && <Banner message={t("newIntervention.followUpHint")} />}
      {isRepair && <Banner icon="construct-outline" message={t("newIntervention.repairHint")} />}
      {!fixedSiteId && (
        <FormField
          component={SitePicker}
          name="siteId"
          rules={{
            ...buildFieldRules({ required: true }),
            onChange: () => form.setValue("equipmentIds", null),
          }}
        />
      )}
      {siteId && (
        <FormField
          component={EquipmentSelectionField}
          name="equipmentIds"
          value={selectedIds}
          siteId={siteId}
          siteEquipment={siteEquipment}
          dueIds={dueIds}
        />
      )}
      <Card>
        <FormSwitchField
          name="isBillable"
          label={t("interventions.billable")}
          hint={t("interventions.billableHint")}
        />
      </Card>
    </FormScreen>
  );
}
