import pick from "lodash/pick";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { correctDefect } from "../../actions/defects";
import { DefectFields } from "../../components/deadlines/DefectFields";
import { FormScreen } from "../../components/forms";
import { EditedRowLoader } from "../../components/sites/EditedRowLoader";
import { useStore } from "../../context/StoreContext";

function DefectForm({ navigation, title, defect }) {
  const store = useStore();
  const form = useForm({ defaultValues: pick(defect, ["severity", "description"]) });

  async function saveDefect(values) {
    await correctDefect(store, { defect, values });
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} onSubmit={saveDefect}>
      <DefectFields />
    </FormScreen>
  );
}

export function DefectFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const title = t("defects.edit");
  return (
    <EditedRowLoader table="defects" rowId={route.params.defectId} title={title}>
      {(defect) => <DefectForm navigation={navigation} title={title} defect={defect} />}
    </EditedRowLoader>
  );
}
