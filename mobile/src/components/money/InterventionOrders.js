import { useTranslation } from "react-i18next";

import { orderPartLines } from "../../actions/orders";
import { useAction } from "../../hooks/useAction";
import { useInterventionOrders } from "../../queries/orders";
import { Button, RowCard, SectionHeader, showToast } from "../common";
import { OrderRow } from "./OrderRow";

export function SubmitOrderButton({ intervention }) {
  const { t } = useTranslation();
  const submit = useAction(orderPartLines);

  async function submitOrder() {
    if ((await submit.run(intervention)).isSaved) showToast(t("orders.submittedToast"), "success");
  }

  return (
    <Button
      variant="secondary"
      icon="cube-outline"
      label={t("orders.submit")}
      isLoading={submit.isPending}
      onPress={submitOrder}
    />
  );
}

export function InterventionOrders({ interventionId }) {
  const { t } = useTranslation();
  const { data: orders = [] } = useInterventionOrders(interventionId);
  if (orders.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("navigation.orders")} />
      <RowCard>
        {orders.map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
      </RowCard>
    </>
  );
}
