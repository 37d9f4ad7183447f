import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createEquipment, updateEquipment } from "../../actions/equipment";
import { Banner, Screen, SectionHeader } from "../../components/common";
import {
  FormField,
  FormNumberField,
  FormScreen,
  FormTextField,
  getFieldRules,
} from "../../components/forms";
import { NfcUidField, ScanCodeField } from "../../components/scan/ScanCodeField";
import { useStore } from "../../context/StoreContext";
import { deriveInspectionId } from "../../domain/derivedIds";
import { useEquipmentFormRows } from "../../queries/equipment";
import { getErrorMessage } from "../../utils/errorMessages";
import { buildFormValues, parseFormValues } from "./equipmentForm/equipmentFormValues";
import { PlacementFields } from "./equipmentForm/PlacementFields";
import { ScheduleFields } from "./equipmentForm/ScheduleFields";
import { TypeSuggestions } from "./equipmentForm/TypeSuggestions";

function getTitleKey({ equipmentId, replacedEquipmentId }) {
  if (equipmentId) return "equipment.edit";
  return replacedEquipmentId ? "equipment.replace" : "equipment.new";
}

function EquipmentForm({ navigation, params, rows }) {
  const { t } = useTranslation();
  const store = useStore();
  const [{ source, siteId }] = useState(rows);
  const { interventionId } = params;
  const equipment = params.equipmentId ? source : undefined;
  const replacedEquipment = params.replacedEquipmentId ? source : undefined;
  const form = useForm({
    defaultValues: buildFormValues({ equipment, replacedEquipment, siteId, params }),
  });
  const getFieldProps = (name, limits) => ({
    name,
    label: t(`equipment.fields.${name}`),
    rules: getFieldRules("EquipmentCreate", name, limits),
  });

  async function createAndContinue(values) {
    const equipmentId = await createEquipment(store, { values, replacedEquipment, interventionId });
    if (interventionId) {
      const inspectionId = deriveInspectionId(interventionId, equipmentId);
      navigation.replace("Inspection", { inspectionId });
    } else if (replacedEquipment || params.code) {
      navigation.replace("EquipmentDetail", { equipmentId });
    } else {
      navigation.goBack();
    }
  }

  async function saveEquipment(formValues) {
    const values = parseFormValues(formValues);
    try {
      if (equipment) {
        await updateEquipment(store, { equipment, values });
        navigation.goBack();
      } else {
        await createAndContinue(values);
      }
    } catch (error) {
      if (error.code !== "duplicate_code") throw error;
      form.setError(error.details.field, { message: getErrorMessage(error) });
    }
  }

  return (
    <FormScreen title={t(getTitleKey(params))} form={form} onSubmit={saveEquipment}>
      {replacedEquipment ? (
        <Banner
          icon="swap-horizontal"
          message={t("equipment.replaceHint", { name: source.type })}
        />
      ) : (
        <PlacementFields isSiteFixed={!equipment && Boolean(interventionId ?? params.systemId)} />
      )}
      <FormTextField {...getFieldProps("type")} placeholder={t("equipment.typePlaceholder")} />
      {!source && <TypeSuggestions />}
      <FormField component={ScanCodeField} {...getFieldProps("serial")} />
      <FormTextField
        {...getFieldProps("location")}
        placeholder={t("equipment.locationPlaceholder")}
      />
      <SectionHeader title={t("equipment.sections.schedule")} />
      <ScheduleFields equipment={equipment} />
      <FormNumberField
        isInteger
        {...getFieldProps("sort_index", { isInteger: true, required: Boolean(source) })}
        hint={t(source ? "equipment.walkOrderHint" : "equipment.newWalkOrderHint")}
      />
      <SectionHeader title={t("equipment.sections.codes")} />
      <FormField component={ScanCodeField} {...getFieldProps("qr_code")} />
      <FormField component={ScanCodeField} {...getFieldProps("barcode")} />
      <FormField component={NfcUidField} {...getFieldProps("nfc_uid")} />
    </FormScreen>
  );
}

/** Edits `equipmentId`, replaces `replacedEquipmentId`, or creates a unit. */
export function EquipmentFormScreen({ navigation, route }) {
  const params = route.params ?? {};
  const { t } = useTranslation();
  const rowsQuery = useEquipmentFormRows(params);
  if (!rowsQuery.data) return <Screen title={t(getTitleKey(params))} query={rowsQuery} />;
  return <EquipmentForm navigation={navigation} params={params} rows={rowsQuery.data} />;
}
