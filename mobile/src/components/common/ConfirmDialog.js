import { createContext, useCallback, useContext, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const confirm = useCallback(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function settleRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet isVisible title={request.title} onClose={() => settleRequest(false)}>
          {Boolean(request.message) && <Text color="textSecondary">{request.message}</Text>}
          <Button
            label={request.confirmLabel ?? t("common.confirm")}
            variant={request.isDestructive ? "danger" : "primary"}
            onPress={() => settleRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? t("common.cancel")}
            variant="secondary"
            onPress={() => settleRequest(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves
 * to the user's choice. Close any open Sheet first: iOS presents one modal at a time.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
