import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createPart, restorePart, retirePart, updatePart } from "../../actions/parts";
import {
  FormField,
  FormNumberField,
  FormScreen,
  FormTextField,
  getFieldRules,
} from "../../components/forms";
import { AmountField } from "../../components/money/AmountField";
import { ScanCodeField } from "../../components/scan/ScanCodeField";
import { EditedRowLoader } from "../../components/sites/EditedRowLoader";
import { RetirementButtons } from "../../components/sites/RetirementButtons";
import { useStore } from "../../context/StoreContext";
import { formatDecimalAmount, parseAmount } from "../../domain/money";
import { parseReading } from "../../domain/numberInput";
import { useOrganisation } from "../../queries/users";
import { getErrorMessage } from "../../utils/errorMessages";

/** `part` is null for a new one. */
function PartForm({ part, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const { currency } = useOrganisation();
  const form = useForm({
    defaultValues: {
      code: part?.code ?? "",
      name: part?.name ?? "",
      price: part ? formatDecimalAmount(part.unit_price_minor, currency) : "",
      stock: String(part?.stock ?? ""),
    },
  });

  async function savePart(values) {
    const fields = {
      code: values.code.trim(),
      name: values.name.trim(),
      unit_price_minor: parseAmount(values.price, currency),
      stock: parseReading(values.stock),
    };
    try {
      await (part ? updatePart(store, part, fields) : createPart(store, fields));
      navigation.goBack();
    } catch (error) {
      if (error.code !== "duplicate_part_code") throw error;
      form.setError("code", { message: getErrorMessage(error) });
    }
  }

  async function runAndGoBack(action) {
    await action(store, part);
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} onSubmit={savePart}>
      <FormTextField
        name="name"
        label={t("parts.name")}
        rules={getFieldRules("PartCreate", "name")}
      />
      <FormField
        component={ScanCodeField}
        name="code"
        label={t("parts.code")}
        hint={t("parts.codeHint")}
        rules={getFieldRules("PartCreate", "code")}
      />
      <AmountField
        name="price"
        label={t("parts.unitPrice")}
        hint={t("parts.priceHint")}
        currency={currency}
      />
      <FormNumberField
        isInteger
        name="stock"
        label={t("parts.stock")}
        hint={t("parts.stockHint")}
        placeholder={t("common.optional")}
        rules={getFieldRules("PartCreate", "stock", { isInteger: true })}
      />
      {part && (
        <RetirementButtons
          localeKey="parts"
          name={part.name}
          isRetired={Boolean(part.retired_on)}
          onRetire={() => runAndGoBack(retirePart)}
          onRestore={() => runAndGoBack(restorePart)}
        />
      )}
    </FormScreen>
  );
}

export function PartFormScreen({ route }) {
  const { t } = useTranslation();
  const partId = route.params?.partId;
  const title = t(partId ? "parts.edit" : "parts.add");
  return (
    <EditedRowLoader table="parts" rowId={partId} title={title}>
      {(part) => <PartForm part={part} title={title} />}
    </EditedRowLoader>
  );
}
