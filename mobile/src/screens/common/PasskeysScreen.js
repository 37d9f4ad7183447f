import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AddPasskeySheet } from "../../components/accounts/AddPasskeySheet";
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  RowCard,
  Screen,
  showToast,
  Text,
  useConfirm,
} from "../../components/common";
import { usePlatform } from "../../context/PlatformContext";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { usePasskeys } from "../../queries/accounts";
import { removePasskey } from "../../actions/passkeys";

function PasskeyRow({ passkey, onRemoved }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const confirm = useConfirm();
  const { name, created_at: createdAt, last_used_at: lastUsedAt } = passkey;
  const removal = useAction(removePasskey);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t("passkeys.removeTitle", { name }),
      message: t("passkeys.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removal.run(passkey);
    onRemoved();
  }

  return (
    <ListRow
      icon="finger-print"
      title={name}
      subtitle={t(lastUsedAt ? "passkeys.lastUsedOn" : "passkeys.addedOn", {
        date: formatDate(lastUsedAt ?? createdAt, "medium"),
      })}
      trailing={
        <IconButton
          variant="danger"
          icon="trash-outline"
          label={t("passkeys.removeLabel", { name })}
          disabled={removal.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation();
  const isSupported = usePlatform().passkeys.isSupported();
  const passkeysQuery = usePasskeys();
  const [isAdding, setIsAdding] = useState(false);

  function finishAdding() {
    setIsAdding(false);
    showToast(t("passkeys.added"), "success");
    passkeysQuery.refetch();
  }

  function renderPasskeys(passkeys) {
    if (passkeys.length === 0) {
      return (
        <EmptyState
          icon="finger-print"
          title={t("passkeys.emptyTitle")}
          message={t("passkeys.emptyMessage")}
        />
      );
    }
    return (
      <>
        <RowCard>
          {passkeys.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} onRemoved={passkeysQuery.refetch} />
          ))}
        </RowCard>
        <Text variant="caption">{t("passkeys.emptyMessage")}</Text>
      </>
    );
  }

  const footer = isSupported && passkeysQuery.data && (
    <Button isFlexible icon="add" label={t("passkeys.add")} onPress={() => setIsAdding(true)} />
  );

  return (
    <>
      <Screen
        isNarrow
        title={t("passkeys.title")}
        toolbar={!isSupported && <Banner tone="warning" message={t("passkeys.unsupported")} />}
        footer={footer}
        query={passkeysQuery}
      >
        {renderPasskeys}
      </Screen>
      {isAdding && <AddPasskeySheet onAdded={finishAdding} onClose={() => setIsAdding(false)} />}
    </>
  );
}
