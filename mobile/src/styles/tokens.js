/** Sizes that are the same in every theme, in density-independent pixels. */

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, page: 18, xl: 24, xxl: 32 };

export const radii = {
  small: 10,
  tile: 17,
  input: 20,
  button: 22,
  card: 26,
  hero: 28,
  sheet: 30,
  pill: 999,
};

export const sizes = {
  touchTarget: 48,
  control: 56,
  formMaxWidth: 640,
  contentMaxWidth: 860,
  tabletMinWidth: 768,
  tabletMinHeight: 500,
};

export const iconSizes = { small: 15, medium: 21, large: 26, huge: 52 };

export const opacities = { pressed: 0.7, disabled: 0.4 };
