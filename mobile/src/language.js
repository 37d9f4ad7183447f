import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { getLocales } from "expo-localization";
import { I18nManager } from "react-native";

import { DEFAULT_LANGUAGE, i18n, LANGUAGES } from "./i18n";

const STORAGE_KEY = "roundbook.language";
const DIRECTION_STORAGE_KEY = "roundbook.direction";

function getDeviceLanguage() {
  const supportedLocale = getLocales().find((locale) =>
    LANGUAGES.some(({ code }) => code === locale.languageCode),
  );
  return supportedLocale?.languageCode ?? DEFAULT_LANGUAGE;
}

/** Native views change direction only on a reload. The stored direction prevents a reload loop. */
async function applyDirection(direction) {
  const isRtl = direction === "rtl";
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if ((await AsyncStorage.getItem(DIRECTION_STORAGE_KEY)) === direction) return;
  await AsyncStorage.setItem(DIRECTION_STORAGE_KEY, direction);
  const hasOppositeDirection = I18nManager.isRTL === !isRtl;
  if (hasOppositeDirection) await reloadAppAsync("Layout direction changed");
}

async function applyLanguage(language) {
  await i18n.changeLanguage(language);
  await applyDirection(i18n.dir(language));
}

/** Applies the stored language, or else the device's. */
export async function restoreLanguage() {
  await applyLanguage((await AsyncStorage.getItem(STORAGE_KEY)) ?? getDeviceLanguage());
}

/** Stores and applies a language. A phone reloads the app if the direction changes. */
export async function changeLanguage(language) {
  await AsyncStorage.setItem(STORAGE_KEY, language);
  await applyLanguage(language);
}
