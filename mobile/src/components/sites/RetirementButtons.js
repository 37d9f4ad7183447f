import { useTranslation } from "react-i18next";

import { Button, Column, showErrorToast, useConfirm } from "../common";

/**
 * Retires, restores or deletes a row, after a confirmation. `localeKey` holds the texts `retire`,
 * `retireMessage` and `delete`. A button is left out with its callback.
 */
export function RetirementButtons({ localeKey, name, isRetired, onRetire, onRestore, onDelete }) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function confirmRetirement() {
    const isConfirmed = await confirm({
      title: t("retirement.retireTitle", { name }),
      message: t(`${localeKey}.retireMessage`),
      confirmLabel: t("retirement.retire"),
      isDestructive: true,
    });
    if (isConfirmed) await onRetire().catch(showErrorToast);
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("retirement.deleteTitle", { name }),
      message: t("retirement.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete().catch(showErrorToast);
  }

  return (
    <Column gap="sm">
      {isRetired && onRestore && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t("retirement.restore")}
          onPress={() => onRestore().catch(showErrorToast)}
        />
      )}
      {!isRetired && (
        <Button
          variant="secondary"
          icon="archive-outline"
          label={t(`${localeKey}.retire`)}
          onPress={confirmRetirement}
        />
      )}
      {onDelete && (
        <Button
          variant="dangerTinted"
          icon="trash-outline"
          label={t(`${localeKey}.delete`)}
          onPress={confirmDeletion}
        />
      )}
    </Column>
  );
}
