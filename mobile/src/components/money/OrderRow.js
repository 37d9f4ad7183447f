import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";
import { useUsersById } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";
import { Column, ListRow, StatusChip, Text } from "../common";
import { useMoneyFormat } from "./useMoneyFormat";

const STATUS_APPEARANCES = {
  draft: { tone: "neutral", icon: "create-outline" },
  submitted: { tone: "warning", icon: "time-outline" },
  approved: { tone: "brand", icon: "thumbs-up-outline" },
  delivered: { tone: "success", icon: "checkmark" },
  cancelled: { tone: "neutral", icon: "close" },
};

export function OrderStatusChip({ status }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`orders.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

export function OrderRow({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatList } = useFormat();
  const formatAmount = useMoneyFormat();
  const author = useUsersById()[order.created_by];
  const trailing = (
    <Column gap="xs" style={{ alignItems: "flex-end" }}>
      <Text variant="rowTitle">{formatAmount(order.total_minor)}</Text>
      <OrderStatusChip status={order.status} />
    </Column>
  );
  return (
    <ListRow
      title={formatList(order.lines.map(({ qty, name }) => t("orders.line", { qty, name })))}
      subtitle={joinDetails(order.site_name, author?.name, formatDate(order.created_at, "short"))}
      trailing={trailing}
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
    />
  );
}
