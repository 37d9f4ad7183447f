import { useTranslation } from "react-i18next";

import { getFormatter } from "../utils/formatter";

/** Returns the formatters of the current language. */
export function useFormat() {
  const { i18n } = useTranslation();
  return getFormatter(i18n.language);
}
