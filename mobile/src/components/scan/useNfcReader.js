import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePlatform } from "../../context/PlatformContext";
import { showToast } from "../common";

/** `startReading` waits for one tag and passes its UID to `onRead`. Becoming inactive cancels it. */
export function useNfcReader({ onRead, isActive = true }) {
  const { t } = useTranslation();
  const { nfc } = usePlatform();
  const [isReading, setIsReading] = useState(false);
  const { data: isAvailable = false } = useQuery({
    queryKey: ["isNfcAvailable"],
    queryFn: () => nfc.isAvailable(),
    staleTime: 0,
    enabled: isActive,
  });

  useEffect(() => {
    if (isReading && isActive) return () => void nfc.cancel();
  }, [isReading, isActive, nfc]);

  async function startReading() {
    if (isReading) return;
    setIsReading(true);
    try {
      const uid = await nfc.readTag();
      if (uid) onRead(uid);
    } catch {
      showToast(t("scan.nfc.failed"), "error");
    } finally {
      setIsReading(false);
    }
  }

  return { isAvailable, isReading, startReading, cancelReading: () => nfc.cancel() };
}
