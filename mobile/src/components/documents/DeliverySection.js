import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeliveries } from "../../queries/deliveries";
import { Button, Column, RowCard, SectionHeader, Text } from "../common";
import { DeliveryRow } from "./DeliveryRow";
import { SendDocumentSheet } from "./SendDocumentSheet";

/**
 * The mailings of a document, with Send or Send again. Recipients are prefilled from the latest
 * mailing, else from `contactEmail`. `documentType`, `document` and `pdfSource` are as in
 * `sendDocument`.
 */
export function DeliverySection({ contactEmail, canSend, ...documentProps }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: deliveries } = useDeliveries(documentProps.document.id);
  if (!deliveries) return null;

  const [latestDelivery] = deliveries;
  return (
    <Column>
      <SectionHeader title={t("documents.mail")} />
      {latestDelivery ? (
        <RowCard tone={latestDelivery.send_state === "failed" ? "error" : undefined}>
          {deliveries.map((delivery) => (
            <DeliveryRow key={delivery.id} delivery={delivery} />
          ))}
        </RowCard>
      ) : (
        <Text color="textSecondary">{t("documents.neverSent")}</Text>
      )}
      {canSend && (
        <Button
          variant="tinted"
          icon="paper-plane-outline"
          label={t(latestDelivery ? "documents.sendAgain" : "documents.sendByMail")}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <SendDocumentSheet
          {...documentProps}
          recipients={latestDelivery?.recipients ?? (contactEmail ? [contactEmail] : [])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
