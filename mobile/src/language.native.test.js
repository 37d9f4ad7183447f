import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { getLocales } from "expo-localization";
import { I18nManager } from "react-native";

import { i18n } from "./i18n";
import { changeLanguage, restoreLanguage } from "./language";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test("the first supported device language is the default", async () => {
  getLocales.mockReturnValue([{ languageCode: "it" }, { languageCode: "ar" }]);

  await restoreLanguage();

  expect(i18n.language).toBe("ar");
});

test("a stored language takes precedence over the device's", async () => {
  getLocales.mockReturnValue([{ languageCode: "ar" }]);
  await changeLanguage("en");

  await restoreLanguage();

  expect(i18n.language).toBe("en");
});

test("changing to Arabic forces right-to-left layout and reloads", async () => {
  const forceRtl = jest.spyOn(I18nManager, "forceRTL");

  await changeLanguage("ar");

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("a language with the current direction needs no reload", async () => {
  await changeLanguage("en");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("a device language with the other direction reloads once at start-up", async () => {
  getLocales.mockReturnValue([{ languageCode: "ar" }]);

  await restoreLanguage();
  await restoreLanguage();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
