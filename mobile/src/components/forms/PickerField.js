import { useTranslation } from "react-i18next";

import { createUseStyles } from "../../styles";
import { Icon, IconButton, InputFrame, Row, Text, Touchable } from "../common";
import { Field } from "./Field";

/** Looks like an input, shows `valueText` and opens a picker. `onClear` adds a clear button. */
export function PickerField({
  label,
  accessibilityLabel = label,
  detail,
  hint,
  error,
  icon,
  valueText,
  placeholder,
  disabled,
  onPress,
  onClear,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Field label={label} detail={detail} hint={hint} error={error}>
      <Row>
        <Touchable
          accessibilityLabel={accessibilityLabel}
          aria-valuetext={valueText}
          disabled={disabled}
          onPress={onPress}
          style={styles.control}
        >
          <InputFrame icon={icon} tone={error ? "error" : undefined}>
            <Text
              color={valueText ? "textPrimary" : "textSecondary"}
              numberOfLines={2}
              style={styles.value}
            >
              {valueText || (placeholder ?? t("common.choose"))}
            </Text>
            <Icon name="chevron-down" size="small" color="textSecondary" />
          </InputFrame>
        </Touchable>
        {onClear && Boolean(valueText) && !disabled && (
          <IconButton icon="close" label={t("common.clearField", { label })} onPress={onClear} />
        )}
      </Row>
    </Field>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  control: { flex: 1 },
  value: { flex: 1, paddingVertical: spacing.sm },
}));
