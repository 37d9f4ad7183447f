import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { getLocales } from "expo-localization";
import { I18nManager } from "react-native";

import { DEFAULT_LANGUAGE, i18n, LANGUAGES } from "./i18n";

const STORAGE_KEY = "roundbook.language";

function getDeviceLanguage() {
  const supportedLocale = getLocales().find((locale) =>
    LANGUAGES.some(({ code }) => code === locale.languageCode),
  );
  return supportedLocale?.languageCode ?? DEFAULT_LANGUAGE;
}

async function applyLanguage(language) {
  const isRtl = i18n.dir(language) === "rtl";
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  await i18n.changeLanguage(language);
}

/** Applies the stored language, or else the device's. */
export async function restoreLanguage() {
  await applyLanguage((await AsyncStorage.getItem(STORAGE_KEY)) ?? getDeviceLanguage());
}

/** Stores and applies a language. Native views change direction only on a reload. */
export async function changeLanguage(language) {
  await AsyncStorage.setItem(STORAGE_KEY, language);
  await applyLanguage(language);
  const hasOppositeDirection = I18nManager.isRTL === (i18n.dir(language) === "ltr");
  if (hasOppositeDirection) {
    await reloadAppAsync("Layout direction changed");
  }
}
