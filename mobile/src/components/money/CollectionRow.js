import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, Text } from "../common";
import { useMoneyFormat } from "./useMoneyFormat";

export const METHOD_ICONS = {
  cash: "cash-outline",
  cheque: "reader-outline",
  transfer: "swap-horizontal",
  card_terminal: "card-outline",
};

/** Leads to the receipt. */
export function CollectionRow({ collection, currency, title, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAmount = useMoneyFormat(currency);
  const isReversed = Boolean(collection.reversed_at);
  return (
    <ListRow
      icon={METHOD_ICONS[collection.method]}
      tone={isReversed ? "neutral" : "success"}
      title={title}
      subtitle={subtitle}
      trailing={
        <Text variant="rowTitle" style={isReversed && { textDecorationLine: "line-through" }}>
          {formatAmount(collection.amount_minor)}
        </Text>
      }
      onPress={() => navigation.navigate("ReceiptDetail", { collectionId: collection.id })}
    >
      {isReversed && (
        <Text variant="captionStrong" tone="error">
          {t("collections.reversed")}
        </Text>
      )}
    </ListRow>
  );
}
