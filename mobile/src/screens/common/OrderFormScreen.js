import { useNavigation } from "@react-navigation/native";
import sumBy from "lodash/sumBy";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createOrder, updateDraftOrder } from "../../actions/orders";
import { Button, Column, KeyValueRow, RowCard, Sheet } from "../../components/common";
import {
  Field,
  FormField,
  FormScreen,
  FormSwitchField,
  FormTextField,
  getFieldRules,
} from "../../components/forms";
import { SitePicker } from "../../components/forms/SitePicker";
import { PartSearch } from "../../components/money/PartSearch";
import { QuantityField } from "../../components/money/QuantityField";
import { QuantityRow } from "../../components/money/QuantityRow";
import { useMoneyFormat } from "../../components/money/useMoneyFormat";
import { usePartCaption } from "../../components/money/usePartCaption";
import { EditedRowLoader } from "../../components/sites/EditedRowLoader";
import { useStore } from "../../context/StoreContext";
import { calculateLineMinor } from "../../domain/invoices";
import { parseReading } from "../../domain/numberInput";
import { buildPricedPart } from "../../domain/orders";

function QuantitySheet({ line, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { qty: String(line.qty) } });

  function saveQuantity({ qty }) {
    onSave(line, parseReading(qty));
    onClose();
  }

  const footer = (
    <Button isFlexible label={t("common.save")} onPress={() => form.handleSubmit(saveQuantity)()} />
  );
  return (
    <Sheet isVisible title={line.name} onClose={onClose} footer={footer}>
      <QuantityField autoFocus control={form.control} name="qty" label={t("parts.quantity")} />
    </Sheet>
  );
}

function LinesField({ value: lines, onChange, error }) {
  const { t } = useTranslation();
  const formatAmount = useMoneyFormat();
  const getPartCaption = usePartCaption();
  const [editedLine, setEditedLine] = useState(null);

  function setQuantity({ part_id: partId }, qty) {
    const nextLines = lines.map((line) => (line.part_id === partId ? { ...line, qty } : line));
    onChange(nextLines.filter((line) => line.qty > 0));
  }

  function addPart(part) {
    const existingLine = lines.find((line) => line.part_id === part.id);
    if (existingLine) setQuantity(existingLine, existingLine.qty + 1);
    else onChange([...lines, buildPricedPart(part, 1)]);
  }

  return (
    <Column>
      <Field label={t("navigation.parts")} error={error}>
        <PartSearch onSelect={addPart} />
      </Field>
      {lines.length > 0 && (
        <>
          <RowCard>
            {lines.map((line) => (
              <QuantityRow
                key={line.part_id}
                title={line.name}
                caption={getPartCaption(line)}
                value={line.qty}
                onChange={(qty) => setQuantity(line, qty)}
                onPress={() => setEditedLine(line)}
              />
            ))}
          </RowCard>
          <KeyValueRow
            label={t("orders.totalBeforeTax")}
            value={formatAmount(sumBy(lines, calculateLineMinor))}
          />
        </>
      )}
      {editedLine && (
        <QuantitySheet line={editedLine} onSave={setQuantity} onClose={() => setEditedLine(null)} />
      )}
    </Column>
  );
}

/** `order` is a draft, or null for a new order. */
function OrderForm({ order, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const form = useForm({
    defaultValues: {
      lines: order?.lines ?? [],
      siteId: order?.site_id ?? null,
      note: order?.note ?? "",
      isDraft: Boolean(order),
    },
  });
  const isDraft = useWatch({ control: form.control, name: "isDraft" });
  const { validate } = getFieldRules("PartOrderCreate", "lines", { required: false });

  async function saveOrder({ lines, siteId, note }) {
    const status = isDraft ? "draft" : "submitted";
    const fields = { lines, site_id: siteId, note: note.trim() || null, status };
    if (order) {
      await updateDraftOrder(store, order, fields);
      navigation.goBack();
    } else {
      navigation.replace("OrderDetail", { orderId: await createOrder(store, fields) });
    }
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t(isDraft ? "orders.saveDraft" : "orders.submit")}
      onSubmit={saveOrder}
    >
      <FormField
        component={LinesField}
        name="lines"
        rules={{ required: t("orders.linesRequired"), validate }}
      />
      <FormField
        component={SitePicker}
        name="siteId"
        isClearable
        placeholder={t("common.optional")}
      />
      <FormTextField
        multiline
        name="note"
        label={t("orders.note")}
        placeholder={t("common.optional")}
        rules={getFieldRules("PartOrderCreate", "note")}
      />
      <FormSwitchField
        name="isDraft"
        label={t("orders.keepAsDraft")}
        hint={t("orders.keepAsDraftHint")}
      />
    </FormScreen>
  );
}

export function OrderFormScreen({ route }) {
  const { t } = useTranslation();
  const orderId = route.params?.orderId;
  const title = t(orderId ? "orders.edit" : "orders.add");
  return (
    <EditedRowLoader table="part_orders" rowId={orderId} title={title}>
      {(order) => <OrderForm order={order} title={title} />}
    </EditedRowLoader>
  );
}
