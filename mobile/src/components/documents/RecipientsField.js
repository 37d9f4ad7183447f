import uniq from "lodash/uniq";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { i18n } from "../../i18n";
import fieldLimits from "../../services/field-limits.json";
import { FilterChip, Input, Row } from "../common";
import { buildFieldRules, Field } from "../forms";

const MAX_RECIPIENT_COUNT = fieldLimits.DeliveryCreate.recipients.maxItems;
const findAddressError = buildFieldRules({ format: "email", maxLength: 254 }).validate.limits;

function splitAddresses(text) {
  return text
    .toLowerCase()
    .split(/[\s,;،]+/)
    .filter(Boolean);
}

/** The react-hook-form rules of a RecipientsField. */
export function getRecipientsRules({ required }) {
  const { validate } = buildFieldRules({ required, maxItems: MAX_RECIPIENT_COUNT });
  function findInvalidAddressError(addresses) {
    const address = addresses.find(findAddressError);
    return address && i18n.t("documents.invalidAddress", { address });
  }
  return { validate: { ...validate, addresses: findInvalidAddressError } };
}

/**
 * E-mail addresses as removable chips. An address that is still being typed is already part of
 * `value`, so submitting the form does not lose it.
 */
export function RecipientsField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  // While the input is open: the addresses that are chips, and the typed text.
  const [edit, setEdit] = useState(null);
  const chipAddresses = edit?.chipAddresses ?? value;

  function changeEdit(nextEdit) {
    setEdit(nextEdit);
    onChange(uniq([...nextEdit.chipAddresses, ...splitAddresses(nextEdit.text)]));
  }

  function removeAddress(address) {
    const remainingAddresses = chipAddresses.filter((other) => other !== address);
    if (edit) changeEdit({ ...edit, chipAddresses: remainingAddresses });
    else onChange(remainingAddresses);
  }

  return (
    <Field label={t("documents.sendTo")} {...fieldProps}>
      <Row isWrapping style={{ rowGap: 0 }}>
        {chipAddresses.map((address) => (
          <FilterChip
            key={address}
            label={address}
            accessibilityLabel={t("documents.removeRecipient", { address })}
            trailingIcon="close"
            tone={findAddressError(address) ? "error" : "brand"}
            onPress={() => removeAddress(address)}
          />
        ))}
        {value.length < MAX_RECIPIENT_COUNT && (
          <FilterChip
            icon="add"
            label={t("common.add")}
            accessibilityLabel={t("documents.addRecipient")}
            onPress={() => setEdit({ chipAddresses: value, text: "" })}
          />
        )}
      </Row>
      {edit && (
        <Input
          autoFocus
          icon="mail-outline"
          accessibilityLabel={t("documents.recipientAddress")}
          placeholder="name@example.com"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          value={edit.text}
          onChangeText={(text) => changeEdit({ ...edit, text })}
          onSubmitEditing={() => setEdit(null)}
        />
      )}
    </Field>
  );
}
