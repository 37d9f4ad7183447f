export const ITEM_TYPE_ICONS = {
  bool: "checkmark-circle-outline",
  number: "speedometer-outline",
  text: "text-outline",
  photo: "camera-outline",
};
