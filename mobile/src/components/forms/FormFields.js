import { createContext, useContext } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { ChoiceField } from "./ChoiceField";
import { DateField } from "./DateField";
import { SelectField } from "./SelectField";
import { SwitchField } from "./SwitchField";
import { NumberField, TextField } from "./TextField";

/** A Map from field name to view, through which FormScreen scrolls to an error. */
export const FieldViewsContext = createContext(null);

/**
 * Binds any `component` that takes `value`, `onChange` and `error` to react-hook-form.
 * `control` may be left out inside a FormScreen.
 */
export function FormField({ component: Component, name, control, rules, ...fieldProps }) {
  const fieldViews = useContext(FieldViewsContext);
  const { field, fieldState } = useController({ name, control, rules });

  function registerView(view) {
    fieldViews?.set(name, view);
    return () => fieldViews?.delete(name);
  }

  return (
    <View ref={registerView} collapsable={false}>
      <Component
        value={field.value}
        onChange={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.error?.message}
        {...fieldProps}
      />
    </View>
  );
}

export const FormTextField = (props) => <FormField component={TextField} {...props} />;
export const FormNumberField = (props) => <FormField component={NumberField} {...props} />;
export const FormSelectField = (props) => <FormField component={SelectField} {...props} />;
export const FormDateField = (props) => <FormField component={DateField} {...props} />;
export const FormSwitchField = (props) => <FormField component={SwitchField} {...props} />;
export const FormChoiceField = (props) => <FormField component={ChoiceField} {...props} />;
