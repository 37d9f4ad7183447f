import { Linking } from "react-native";

import { showToast } from "../../../components/common";
import { normalizeDigits } from "../../../domain/numberInput";
import { i18n } from "../../../i18n";

async function openLink(url) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(i18n.t("sites.noLinkApp"), "error");
  }
}

export function callPhoneNumber(phoneNumber) {
  return openLink(`tel:${normalizeDigits(phoneNumber).replace(/[^\d+]/g, "")}`);
}

export function composeMail(address) {
  return openLink(`mailto:${address.split("@").map(encodeURIComponent).join("@")}`);
}
