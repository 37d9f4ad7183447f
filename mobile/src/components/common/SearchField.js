import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { Input } from "./Input";

/** `placeholder` is also the accessible name. `trailing` shows while the field is empty. */
export function SearchField({ value, onChange, placeholder, trailing, ...inputProps }) {
  const { t } = useTranslation();
  const label = placeholder ?? t("common.search");
  const clearButton = (
    <IconButton
      icon="close-circle"
      variant="plain"
      label={t("common.clearSearch")}
      onPress={() => onChange("")}
    />
  );
  return (
    <Input
      role="searchbox"
      icon="search"
      accessibilityLabel={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value ? clearButton : trailing}
      {...inputProps}
    />
  );
}
