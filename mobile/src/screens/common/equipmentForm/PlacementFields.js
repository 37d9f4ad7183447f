import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/common";
import { buildFieldRules, FormField, FormSelectField } from "../../../components/forms";
import { SitePicker } from "../../../components/forms/SitePicker";
import { isOfficeRole } from "../../../domain/roles";
import { useSystems } from "../../../queries/sites";
import { useCurrentUser } from "../../../queries/users";

const REQUIRED_RULES = buildFieldRules({ required: true });

/** The unit's site and system. */
export function PlacementFields({ isSiteFixed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setValue } = useFormContext();
  const [siteId, systemId] = useWatch({ name: ["site_id", "system_id"] });
  const canAddSystem = isOfficeRole(useCurrentUser()?.role);
  const { data: allSystems } = useSystems(siteId);
  const systems = allSystems?.filter((system) => !system.retired_on || system.id === systemId);

  const onlySystemId = systems?.length === 1 ? systems[0].id : null;
  useEffect(() => {
    if (onlySystemId && !systemId) setValue("system_id", onlySystemId);
  }, [onlySystemId, systemId, setValue]);

  const addSystemAction = {
    label: t("systems.add"),
    onPress: () => navigation.navigate("SystemForm", { siteId }),
  };
  return (
    <>
      {!isSiteFixed && (
        <FormField
          component={SitePicker}
          name="site_id"
          rules={{ ...REQUIRED_RULES, onChange: () => setValue("system_id", null) }}
        />
      )}
      {Boolean(siteId) && systems?.length === 0 && (
        <Banner
          tone="warning"
          message={t(canAddSystem ? "systems.emptyMessage" : "equipment.noSystemHint")}
          action={canAddSystem ? addSystemAction : undefined}
        />
      )}
      <FormSelectField
        name="system_id"
        label={t("equipment.fields.system_id")}
        options={(systems ?? []).map((system) => ({ value: system.id, label: system.name }))}
        placeholder={systems ? undefined : t("common.loading")}
        disabled={!siteId}
        rules={REQUIRED_RULES}
      />
    </>
  );
}
