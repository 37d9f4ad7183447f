import { useTranslation } from "react-i18next";

import { SEVERITIES, SEVERITY_APPEARANCES } from "../../domain/defects";
import { FormChoiceField, FormTextField, getFieldRules } from "../forms";

/** The fields `severity` and `description` of a FormScreen. */
export function DefectFields() {
  const { t } = useTranslation();
  const severityOptions = SEVERITIES.map((severity) => ({
    value: severity,
    label: t(`defects.severities.${severity}`),
    tone: SEVERITY_APPEARANCES[severity].tone,
  }));
  return (
    <>
      <FormTextField
        multiline
        name="description"
        label={t("defects.description")}
        rules={getFieldRules("DefectCreate", "description")}
      />
      <FormChoiceField
        name="severity"
        label={t("defects.severity")}
        hint={t("defects.severityHint")}
        options={severityOptions}
        columnCount={SEVERITIES.length}
      />
    </>
  );
}
