import { useTranslation } from "react-i18next";

import { useStore } from "../../../context/StoreContext";
import { useFormat } from "../../../hooks/useFormat";

/** Returns a function that names a recording of `kind` after the current time. */
export function useRecordingName(kind) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const store = useStore();
  return () => {
    const time = formatTime(store.clock.getTimestamp()).replace(":", ".");
    return `${t(`attachments.kinds.${kind}`)} ${time}`;
  };
}
