import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createRound, deleteRound, updateRound } from "../../actions/rounds";
import { Button, Screen, showToast, useConfirm } from "../../components/common";
import {
  FormDateField,
  FormField,
  FormScreen,
  FormTextField,
  getFieldRules,
} from "../../components/forms";
import { TechniciansField } from "../../components/rounds/TechniciansField";
import { useStore } from "../../context/StoreContext";
import { buildRoundDraft, isWindowValid } from "../../domain/roundDrafts";
import { isStopStarted } from "../../domain/stops";
import { useAction } from "../../hooks/useAction";
import { useRound } from "../../queries/rounds";
import { useToday } from "../../queries/useToday";
import { StopsField } from "./roundEditor/StopsField";

export function RoundEditorScreen({ route }) {
  const { roundId, date, technicianId } = route.params ?? {};
  const today = useToday();
  if (roundId) return <SavedRoundEditor roundId={roundId} />;

  const technicianIds = technicianId ? [technicianId] : [];
  return (
    <RoundForm
      round={{ date: date ?? today, name: null, technician_ids: technicianIds, stops: [] }}
    />
  );
}

function SavedRoundEditor({ roundId }) {
  const { t } = useTranslation();
  const roundQuery = useRound(roundId);
  if (!roundQuery.data) return <Screen title={t("rounds.detail.edit")} query={roundQuery} />;
  return <RoundForm round={roundQuery.data} />;
}

/** `round` stays live, so a stop that a technician starts meanwhile can no longer be removed. */
function RoundForm({ round }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const [baseDraft] = useState(() => buildRoundDraft(round));
  const form = useForm({ defaultValues: { ...baseDraft, name: baseDraft.name ?? "" } });
  const [date, technicianIds] = useWatch({
    control: form.control,
    name: ["date", "technician_ids"],
  });
  const startedStopIds = round.stops
    .filter((stop) => isStopStarted(stop.state))
    .map(({ id }) => id);

  function validateStops(stops) {
    if (stops.length === 0) return t("rounds.editor.stopsRequired");
    return stops.every(isWindowValid) || t("rounds.editor.windowsInvalid");
  }

  async function saveRound(values) {
    const draft = { ...values, name: values.name.trim() || null };
    if (round.id) {
      await updateRound(store, { roundId: round.id, baseDraft, draft });
    } else {
      await createRound(store, draft);
    }
    showToast(t("rounds.editor.saved"));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(round.id ? "rounds.detail.edit" : "rounds.editor.newTitle")}
      form={form}
      submitLabel={t("rounds.editor.save")}
      onSubmit={saveRound}
    >
      <FormDateField name="date" label={t("rounds.editor.date")} />
      <FormField
        component={TechniciansField}
        name="technician_ids"
        hint={technicianIds.length === 0 ? t("rounds.editor.unassignedHint") : undefined}
        rules={getFieldRules("RoundCreate", "technician_ids")}
      />
      <FormTextField
        name="name"
        label={t("rounds.editor.name")}
        detail={t("common.optional")}
        rules={getFieldRules("RoundCreate", "name")}
      />
      <FormField
        component={StopsField}
        name="stops"
        roundDate={date}
        startedStopIds={startedStopIds}
        rules={{
          validate: { ...getFieldRules("RoundCreate", "stops").validate, stops: validateStops },
        }}
      />
      {Boolean(round.id) && startedStopIds.length === 0 && <DeleteRoundButton roundId={round.id} />}
    </FormScreen>
  );
}

function DeleteRoundButton({ roundId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletion = useAction(deleteRound);
  const form = useFormContext();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("rounds.editor.deleteTitle"),
      message: t("rounds.editor.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Otherwise leaving would ask about unsaved changes to the deleted round.
    form.reset(form.getValues());
    const { isSaved } = await deletion.run(roundId);
    if (!isSaved) return;
    showToast(t("rounds.editor.deleted"));
    navigation.popTo("Tabs");
  }

  return (
    <Button
      variant="dangerTinted"
      icon="trash-outline"
      label={t("rounds.editor.delete")}
      onPress={confirmDeletion}
    />
  );
}
