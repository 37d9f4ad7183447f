import { avatarColors, themes } from "./themes";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

/** Relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(themes))("%s theme", (themeName, { colors, tones }) => {
  const textColorNames = [
    "textPrimary",
    "textSecondary",
    "brandText",
    "successText",
    "warningText",
    "errorText",
  ];

  test.each(textColorNames)("%s is legible on the page", (colorName) => {
    expect(getContrast(colors[colorName], colors.background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(textColorNames)("%s is legible on a card", (colorName) => {
    expect(getContrast(colors[colorName], colors.surface)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(Object.keys(tones))("%s text is legible on its fill", (tone) => {
    expect(getContrast(tones[tone].text, tones[tone].fill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(Object.keys(tones))("white text is legible on solid %s", (tone) => {
    expect(getContrast(colors.onBrand, tones[tone].solid)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test("an input's outline stands out from its surface", () => {
    expect(getContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(
      MIN_OUTLINE_CONTRAST,
    );
  });
});

test.each(avatarColors)("initials are legible on avatar colour %s", (color) => {
  expect(getContrast(themes.light.colors.onBrand, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
