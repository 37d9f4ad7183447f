import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { sendDocument } from "../../actions/deliveries";
import { usePlatform } from "../../context/PlatformContext";
import { useAction } from "../../hooks/useAction";
import { Button, ErrorBanner, Sheet, showToast } from "../common";
import { FormField } from "../forms";
import { getRecipientsRules, RecipientsField } from "./RecipientsField";

/** Asks for the recipients and queues the mail; mount it while open. See `sendDocument`. */
export function SendDocumentSheet({ documentType, document, pdfSource, recipients, onClose }) {
  const { t, i18n } = useTranslation();
  const { print } = usePlatform();
  const form = useForm({ defaultValues: { recipients } });
  const send = useAction(sendDocument, { showsErrorToast: false });

  async function queueMail(values) {
    const input = { documentType, document, pdfSource, print, language: i18n.language };
    const { isSaved } = await send.run({ ...input, recipients: values.recipients });
    if (!isSaved) return;
    onClose();
    showToast(t("documents.queuedToast"), "success");
  }

  const sendButton = (
    <Button
      isFlexible
      icon="paper-plane-outline"
      label={t("documents.send")}
      isLoading={send.isPending}
      onPress={() => form.handleSubmit(queueMail)()}
    />
  );
  return (
    <Sheet isVisible title={t("documents.sendByMail")} onClose={onClose} footer={sendButton}>
      <FormField
        component={RecipientsField}
        name="recipients"
        control={form.control}
        rules={getRecipientsRules({ required: true })}
      />
      <ErrorBanner error={send.error} />
    </Sheet>
  );
}
