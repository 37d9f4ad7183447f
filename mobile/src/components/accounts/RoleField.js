import { useTranslation } from "react-i18next";

import { ROLES } from "../../domain/roles";
import { Icon, ListRow, RowCard } from "../common";
import { Field } from "../forms";

const ROLE_ICONS = {
  admin: "key",
  dispatcher: "calendar",
  technician: "construct",
  safety_manager: "shield-checkmark",
};

/** The four roles with what each may do, one of them selected. */
export function RoleField({ value, onChange, disabled }) {
  const { t } = useTranslation();
  return (
    <Field label={t("members.role")}>
      <RowCard role="radiogroup" aria-label={t("members.role")}>
        {ROLES.map((role) => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === value}
            disabled={disabled && role !== value}
            icon={ROLE_ICONS[role]}
            title={t(`roles.${role}`)}
            subtitle={t(`members.roleDescriptions.${role}`)}
            trailing={
              <Icon
                name={role === value ? "checkmark-circle" : "ellipse-outline"}
                size="large"
                color={role === value ? "brandText" : "inputBorder"}
              />
            }
            onPress={() => onChange(role)}
          />
        ))}
      </RowCard>
    </Field>
  );
}
