import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { raiseDefect } from "../../actions/defects";
import { showToast } from "../../components/common";
import { DefectFields } from "../../components/deadlines/DefectFields";
import { FormField, FormScreen } from "../../components/forms";
import { EditedRowLoader } from "../../components/sites/EditedRowLoader";
import { useStore } from "../../context/StoreContext";
import { getEquipmentIdentifier } from "../../domain/equipment";
import { joinDetails } from "../../utils/formatter";
import { PhotosField } from "./raiseDefect/PhotosField";

function RaiseDefectForm({ navigation, equipment, interventionId }) {
  const { t } = useTranslation();
  const store = useStore();
  const form = useForm({ defaultValues: { description: "", severity: "major", photoSources: [] } });

  async function saveDefect(values) {
    await raiseDefect(store, { ...values, equipment, interventionId });
    showToast(t("defects.raised"), "success");
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t("defects.raise")}
      subtitle={joinDetails(equipment.type, getEquipmentIdentifier(equipment))}
      form={form}
      submitIcon="flag"
      submitLabel={t("defects.submit")}
      onSubmit={saveDefect}
    >
      <DefectFields />
      <FormField component={PhotosField} name="photoSources" />
    </FormScreen>
  );
}

export function RaiseDefectScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { equipmentId, interventionId } = route.params;
  return (
    <EditedRowLoader table="equipment" rowId={equipmentId} title={t("defects.raise")}>
      {(equipment) => (
        <RaiseDefectForm
          navigation={navigation}
          equipment={equipment}
          interventionId={interventionId}
        />
      )}
    </EditedRowLoader>
  );
}
