import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { skipStop } from "../../actions/rounds";
import { useAction } from "../../hooks/useAction";
import { Button, ErrorBanner, FilterChip, Row } from "../common";
import { FormTextField, getFieldRules } from "../forms";

const SUGGESTION_KEYS = ["noAccess", "customerCancelled", "outOfTime"];

export function SkipStopForm({ stop, onSkipped }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: "" } });
  const reason = useWatch({ control: form.control, name: "reason" });
  const skip = useAction(skipStop, { showsErrorToast: false });
  const suggestions = SUGGESTION_KEYS.map((key) => t(`rounds.skip.suggestions.${key}`));

  async function saveSkip(values) {
    const { isSaved } = await skip.run({ stopId: stop.id, reason: values.reason });
    if (isSaved) onSkipped();
  }

  return (
    <>
      <Row isWrapping style={{ rowGap: 0 }}>
        {suggestions.map((suggestion) => (
          <FilterChip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === reason}
            onPress={() => form.setValue("reason", suggestion, { shouldValidate: true })}
          />
        ))}
      </Row>
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t("rounds.skip.reason")}
        hint={t("rounds.skip.hint")}
        rules={getFieldRules("RoundStopUpdate", "skip_reason", { required: true })}
      />
      <ErrorBanner error={skip.error} />
      <Button
        label={t("rounds.skip.confirm")}
        isLoading={skip.isPending}
        onPress={form.handleSubmit(saveSkip)}
      />
    </>
  );
}
