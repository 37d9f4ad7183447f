/** One family per weight, because Android does not select weights of fonts loaded at run time. */
const fontFamilies = {
  regular: "Rubik_400Regular",
  medium: "Rubik_500Medium",
  bold: "Rubik_700Bold",
  extraBold: "Rubik_800ExtraBold",
};

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 42, lineHeight: 52 },
  pageTitle: { fontFamily: fontFamilies.extraBold, fontSize: 32, lineHeight: 40 },
  heroTitle: { fontFamily: fontFamilies.extraBold, fontSize: 27, lineHeight: 34 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: fontFamilies.medium, fontSize: 19, lineHeight: 27 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  eyebrow: {
    fontFamily: fontFamilies.bold,
    fontSize: 14,
    lineHeight: 19,
    textTransform: "uppercase",
  },
  chip: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
};
