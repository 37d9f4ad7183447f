import { useTranslation } from "react-i18next";

import { usePdfActions } from "../../hooks/usePdfActions";
import { Button } from "../common";

/** Share and Open buttons for a Row or a Screen's footer. */
export function PdfButtons({ pdfSource, openVariant = "primary" }) {
  const { t } = useTranslation();
  const { open, share } = usePdfActions(pdfSource);
  return (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t("common.share")}
        isLoading={share.isPending}
        onPress={() => share.run()}
      />
      <Button
        isFlexible
        variant={openVariant}
        icon="document-text-outline"
        label={t("documents.openPdf")}
        isLoading={open.isPending}
        onPress={() => open.run()}
      />
    </>
  );
}
