import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createFloorPlan, deleteFloorPlan, renameFloorPlan } from "../../actions/floorPlans";
import { Button, useConfirm } from "../../components/common";
import { FormField, FormScreen, FormTextField, getFieldRules } from "../../components/forms";
import { EditedRowLoader } from "../../components/sites/EditedRowLoader";
import { useStore } from "../../context/StoreContext";
import { isOfficeRole } from "../../domain/roles";
import { useAction } from "../../hooks/useAction";
import { useCurrentUser } from "../../queries/users";
import { PlanImageField } from "./floorPlan/PlanImageField";

function DeletePlanButton({ plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletePlan = useAction(deleteFloorPlan);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("plans.deleteTitle", { name: plan.name }),
      message: t("plans.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    // The screen below this one shows the deleted plan.
    if (isConfirmed && (await deletePlan.run(plan.id)).isSaved) navigation.pop(2);
  }

  return (
    <Button
      variant="dangerTinted"
      icon="trash-outline"
      label={t("plans.delete")}
      onPress={confirmDeletion}
    />
  );
}

function PlanForm({ plan, siteId, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const { role } = useCurrentUser();
  const form = useForm({ defaultValues: { name: plan?.name ?? "", imageSource: null } });

  async function savePlan({ name: typedName, imageSource }) {
    const name = typedName.trim();
    if (!plan) {
      const planId = await createFloorPlan(store, { siteId, name, imageSource });
      navigation.replace("FloorPlan", { planId });
      return;
    }
    if (name !== plan.name) await renameFloorPlan(store, plan.id, name);
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} onSubmit={savePlan}>
      <FormTextField
        name="name"
        label={t("plans.name")}
        placeholder={t("plans.namePlaceholder")}
        rules={getFieldRules("FloorPlanCreate", "name")}
      />
      {!plan && (
        <FormField
          component={PlanImageField}
          name="imageSource"
          label={t("plans.image")}
          hint={t("plans.imageHint")}
          rules={{ required: t("plans.imageRequired") }}
        />
      )}
      {plan && isOfficeRole(role) && <DeletePlanButton plan={plan} />}
    </FormScreen>
  );
}

/** Adds a plan to `siteId`, or renames or deletes `planId`. */
export function FloorPlanFormScreen({ route }) {
  const { siteId, planId } = route.params;
  const { t } = useTranslation();
  const title = t(planId ? "plans.edit" : "plans.add");
  return (
    <EditedRowLoader table="floor_plans" rowId={planId} title={title}>
      {(plan) => <PlanForm plan={plan} siteId={siteId} title={title} />}
    </EditedRowLoader>
  );
}
