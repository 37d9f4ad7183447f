import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  EmptyState,
  FilterChip,
  FilterChipRow,
  NoMatchState,
  Screen,
} from "../../components/common";
import { MonthlyHistoryList } from "../../components/documents/MonthlyHistoryList";
import { OrderRow } from "../../components/money/OrderRow";
import { ORDER_STATUSES } from "../../domain/orders";
import { useOrderHistory, useOrders } from "../../queries/orders";

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(null);
  const addOrder = {
    icon: "add",
    label: t("orders.add"),
    onPress: () => navigation.navigate("OrderForm"),
  };
  const toolbar = (
    <FilterChipRow>
      {[null, ...ORDER_STATUSES].map((filter) => (
        <FilterChip
          key={filter ?? "all"}
          label={t(filter ? `orders.statuses.${filter}` : "common.all")}
          isSelected={filter === status}
          onPress={() => setStatus(filter)}
        />
      ))}
    </FilterChipRow>
  );
  const emptyState = status ? (
    <NoMatchState onClear={() => setStatus(null)} />
  ) : (
    <EmptyState
      icon="cube"
      title={t("orders.emptyTitle")}
      message={t("orders.emptyMessage")}
      action={addOrder}
    />
  );
  return (
    <Screen title={t("navigation.orders")} layout="list" action={addOrder} toolbar={toolbar}>
      <MonthlyHistoryList
        query={useOrders(status)}
        history={useOrderHistory(status)}
        dateField="created_at"
        localeKey="orders"
        renderItem={(order) => <OrderRow order={order} />}
        empty={emptyState}
      />
    </Screen>
  );
}
