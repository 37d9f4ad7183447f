import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { dismissDefect } from "../../../actions/defects";
import { Button, ErrorBanner, Sheet } from "../../../components/common";
import { FormTextField, getFieldRules } from "../../../components/forms";
import { useAction } from "../../../hooks/useAction";

export function DismissalSheet({ defectId, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: "" } });
  const dismiss = useAction(dismissDefect, { showsErrorToast: false });

  async function saveDismissal({ reason }) {
    const { isSaved } = await dismiss.run({ defectId, reason });
    if (isSaved) onClose();
  }

  const footer = (
    <Button
      isFlexible
      variant="danger"
      label={t("defects.confirmDismissal")}
      isLoading={dismiss.isPending}
      onPress={form.handleSubmit(saveDismissal)}
    />
  );
  return (
    <Sheet isVisible title={t("defects.dismiss")} onClose={onClose} footer={footer}>
      <ErrorBanner error={dismiss.error} />
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t("defects.dismissalReason")}
        hint={t("defects.dismissalHint")}
        rules={getFieldRules("DefectUpdate", "dismissal_reason", { required: true })}
      />
    </Sheet>
  );
}
