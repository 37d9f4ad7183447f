import { Icon } from "./Icon";

/** The box of a ListRow whose role is "checkbox". */
export function CheckboxIcon({ isChecked }) {
  return (
    <Icon
      name={isChecked ? "checkbox" : "square-outline"}
      size="large"
      color={isChecked ? "brandText" : "inputBorder"}
    />
  );
}
