import { useFormContext, useWatch } from "react-hook-form";

import { FilterChip, FilterChipRow } from "../../../components/common";
import { useTypeExamples } from "../../../queries/equipment";

/** The site's common types. Choosing one also fills in its checklist and interval. */
export function TypeSuggestions() {
  const { setValue } = useFormContext();
  const [siteId, type] = useWatch({ name: ["site_id", "type"] });
  const { data: examples } = useTypeExamples(siteId);
  if (!examples?.length) return null;

  function copyExample(example) {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue("type", example.type, options);
    setValue("checklist_template_id", example.checklist_template_id ?? null, options);
    setValue("interval_days", String(example.interval_days), options);
  }

  return (
    <FilterChipRow>
      {examples.map((example) => (
        <FilterChip
          key={example.type}
          label={example.type}
          isSelected={example.type === type}
          onPress={() => copyExample(example)}
        />
      ))}
    </FilterChipRow>
  );
}
