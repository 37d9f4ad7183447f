import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createSystem, deleteSystem, setSystemRetired, updateSystem } from "../../actions/sites";
import { FilterChip, FilterChipRow, ListRow, RowCard } from "../../components/common";
import { FormScreen, FormTextField, getFieldRules } from "../../components/forms";
import { EditedRowLoader } from "../../components/sites/EditedRowLoader";
import { RetirementButtons } from "../../components/sites/RetirementButtons";
import { useStore } from "../../context/StoreContext";
import { hasCoordinates } from "../../domain/geography";
import { useSystems } from "../../queries/sites";
import { useRow } from "../../queries/storeQuery";

const KIND_KEYS = [
  "extinguishers",
  "sprinkler",
  "fireAlarm",
  "emergencyLighting",
  "fireDoors",
  "hvac",
];

function KindSuggestions({ form }) {
  const { t } = useTranslation();
  const selectedKind = useWatch({ control: form.control, name: "kind" });

  function chooseKind(kind) {
    const options = { shouldDirty: true, shouldValidate: true };
    if (["", selectedKind].includes(form.getValues("name"))) form.setValue("name", kind, options);
    form.setValue("kind", kind, options);
  }

  return (
    <FilterChipRow>
      {KIND_KEYS.map((key) => t(`systems.kinds.${key}`)).map((kind) => (
        <FilterChip
          key={kind}
          label={kind}
          isSelected={kind === selectedKind}
          onPress={() => chooseKind(kind)}
        />
      ))}
    </FilterChipRow>
  );
}

function SystemActions({ navigation, site, systemId }) {
  const { t } = useTranslation();
  const store = useStore();
  const system = useSystems(site.id).data?.find(({ id }) => id === systemId);
  if (!system) return null;

  async function deleteAndLeave() {
    await deleteSystem(store, system);
    navigation.goBack();
  }

  const setRetired = (isRetired) => setSystemRetired(store, { system, isRetired });
  return (
    <>
      <RowCard>
        <ListRow
          icon="location"
          title={t("sites.location")}
          subtitle={t(hasCoordinates(system) ? "sites.locationSet" : "sites.locationMissing")}
          onPress={() => navigation.navigate("SiteLocation", { systemId })}
        />
      </RowCard>
      <RetirementButtons
        localeKey="systems"
        name={system.name}
        isRetired={Boolean(system.retired_on)}
        onRetire={() => setRetired(true)}
        onRestore={site.retired_on ? undefined : () => setRetired(false)}
        onDelete={system.equipment_count === 0 ? deleteAndLeave : undefined}
      />
    </>
  );
}

function SystemForm({ navigation, title, siteId, system }) {
  const { t } = useTranslation();
  const store = useStore();
  const { data: site } = useRow("sites", siteId);
  const form = useForm({ defaultValues: { name: system?.name ?? "", kind: system?.kind ?? "" } });

  async function saveSystem(values) {
    if (system) {
      await updateSystem(store, { system, values });
    } else {
      await createSystem(store, { ...values, site_id: siteId });
    }
    navigation.goBack();
  }

  return (
    <FormScreen title={title} subtitle={site?.name} form={form} onSubmit={saveSystem}>
      <FormTextField
        name="name"
        label={t("systems.name")}
        hint={t("systems.nameHint")}
        rules={getFieldRules("SystemCreate", "name")}
      />
      <FormTextField
        name="kind"
        label={t("systems.kind")}
        rules={getFieldRules("SystemCreate", "kind")}
      />
      <KindSuggestions form={form} />
      {system && site && <SystemActions navigation={navigation} site={site} systemId={system.id} />}
    </FormScreen>
  );
}

export function SystemFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { siteId, systemId } = route.params;
  const title = t(systemId ? "systems.edit" : "systems.new");
  return (
    <EditedRowLoader table="systems" rowId={systemId} title={title}>
      {(system) => (
        <SystemForm navigation={navigation} title={title} siteId={siteId} system={system} />
      )}
    </EditedRowLoader>
  );
}
