import sortBy from "lodash/sortBy";
import xor from "lodash/xor";
import { useTranslation } from "react-i18next";

import { canDoFieldWork } from "../../domain/roles";
import { useUsersById } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";
import { FilterChip, Row } from "../common";
import { Field } from "../forms";

/** Toggles the members who can work a round. A deactivated one shows only while selected. */
export function TechniciansField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const members = Object.values(useUsersById()).filter(
    (user) => value.includes(user.id) || (user.active && canDoFieldWork(user.role)),
  );
  return (
    <Field label={t("rounds.editor.technicians")} {...fieldProps}>
      <Row isWrapping style={{ rowGap: 0 }}>
        {sortBy(members, (user) => user.role !== "technician", "name").map((user) => {
          const isSelected = value.includes(user.id);
          const isTechnician = user.role === "technician";
          return (
            <FilterChip
              key={user.id}
              role="checkbox"
              aria-checked={isSelected}
              label={joinDetails(user.name, !isTechnician && t(`roles.${user.role}`))}
              icon={isSelected ? "checkmark" : "add"}
              tone={isTechnician || isSelected ? "brand" : "neutral"}
              isSelected={isSelected}
              onPress={() => onChange(xor(value, [user.id]))}
            />
          );
        })}
      </Row>
    </Field>
  );
}
