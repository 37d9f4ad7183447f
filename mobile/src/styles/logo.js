import { themes } from "./themes";

const { brand, onBrand } = themes.light.colors;

/** The mark in a 96 × 96 box: a round that ends at its next stop, around a tick. */
export function buildLogoMark(color) {
  return `<g fill="none" stroke="${color}" stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
    <path d="M74.6 43.3A27 27 0 1 1 52.7 21.4"/><path d="M36.5 49l8.5 8.5L59.5 41"/>
  </g><circle cx="68" cy="28" r="6" fill="${color}"/>`;
}

/** The logo as an SVG document, for the app and for PDFs. */
export function buildLogoSvg({ size = 96, tileColor = brand, markColor = onBrand } = {}) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 96 96">
    <rect width="96" height="96" rx="32" fill="${tileColor}"/>${buildLogoMark(markColor)}</svg>`;
}
