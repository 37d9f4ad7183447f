import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { removePartLine, updatePartLine } from "../../actions/partLines";
import { parseReading } from "../../domain/numberInput";
import { useAction } from "../../hooks/useAction";
import { Banner, Button, ErrorBanner, Sheet } from "../common";
import { FormSwitchField } from "../forms";
import { QuantityField } from "./QuantityField";

/** Edits one part line of an intervention; mount it while open. */
export function PartLineSheet({ line, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { qty: String(line.qty), isBillable: line.is_billable } });
  const update = useAction(updatePartLine, { showsErrorToast: false });
  const remove = useAction(removePartLine, { showsErrorToast: false });
  const error = update.error ?? remove.error;

  async function saveLine({ qty, isBillable }) {
    const { isSaved } = await update.run(line, { qty: parseReading(qty), is_billable: isBillable });
    if (isSaved) onClose();
  }

  async function removeLine() {
    if ((await remove.run(line)).isSaved) onClose();
  }

  const footer = (
    <>
      <Button variant="dangerTinted" label={t("common.remove")} onPress={removeLine} />
      <Button isFlexible label={t("common.save")} onPress={() => form.handleSubmit(saveLine)()} />
    </>
  );
  return (
    <Sheet isVisible title={line.name} onClose={onClose} footer={footer}>
      <QuantityField control={form.control} name="qty" label={t("parts.quantity")} />
      <FormSwitchField
        control={form.control}
        name="isBillable"
        label={t("parts.chargeLine")}
        hint={t("parts.chargeLineHint")}
      />
      {line.order_id && <Banner tone="neutral" message={t("parts.orderUnchanged")} />}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
