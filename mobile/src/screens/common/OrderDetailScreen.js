import { useTranslation } from "react-i18next";

import { setOrderStatus } from "../../actions/orders";
import {
  Banner,
  Button,
  HeroCard,
  ListRow,
  Row,
  RowCard,
  Screen,
  useConfirm,
} from "../../components/common";
import { OrderStatusChip } from "../../components/money/OrderRow";
import { PricedLineRow } from "../../components/money/PricedRows";
import { useMoneyFormat } from "../../components/money/useMoneyFormat";
import { listNextOrderStatuses } from "../../domain/orders";
import { getDocumentReference } from "../../domain/reports";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { useOrder } from "../../queries/orders";
import { useCurrentUser, useUsersById } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";

const FINAL_STATUSES = ["delivered", "cancelled"];

function StatusButton({ order, status, ...buttonProps }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const setStatus = useAction(setOrderStatus);
  const label = t(`orders.actions.${status}`);

  async function changeStatus() {
    const isConfirmed =
      !FINAL_STATUSES.includes(status) ||
      (await confirm({
        title: t(`orders.confirmations.${status}.title`),
        message: t(`orders.confirmations.${status}.message`),
        confirmLabel: label,
        cancelLabel: t("common.back"),
        isDestructive: status === "cancelled",
      }));
    if (isConfirmed) await setStatus.run(order, status);
  }

  return (
    <Button label={label} isLoading={setStatus.isPending} onPress={changeStatus} {...buttonProps} />
  );
}

export function OrderDetailScreen({ navigation, route }) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const formatAmount = useMoneyFormat();
  const user = useCurrentUser();
  const usersById = useUsersById();
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;
  const nextStatuses = order ? listNextOrderStatuses(user, order) : [];
  const forwardStatus = nextStatuses.find((status) => status !== "cancelled");
  const editAction = {
    icon: "create-outline",
    label: t("common.edit"),
    onPress: () => navigation.navigate("OrderForm", { orderId }),
  };

  function openOrigin() {
    const { intervention_id: interventionId, site_id: siteId } = order;
    if (interventionId) navigation.navigate("Intervention", { interventionId, tab: "parts" });
    else navigation.navigate("SiteDetail", { siteId });
  }

  return (
    <Screen
      isNarrow
      title={t("orders.order")}
      subtitle={getDocumentReference(orderId)}
      action={forwardStatus === "submitted" ? editAction : undefined}
      query={orderQuery}
      footer={forwardStatus && <StatusButton isFlexible order={order} status={forwardStatus} />}
    >
      {() => (
        <>
          <HeroCard
            isAmount
            eyebrow={t("orders.totalBeforeTax")}
            title={formatAmount(order.total_minor)}
            subtitle={joinDetails(
              usersById[order.created_by]?.name,
              formatDateTime(order.created_at),
            )}
          >
            <Row>
              <OrderStatusChip status={order.status} />
            </Row>
          </HeroCard>
          {Boolean(order.note) && <Banner icon="chatbubble-outline" message={order.note} />}
          <RowCard>
            {order.lines.map((line) => (
              <PricedLineRow key={line.part_line_id ?? line.part_id} line={line} />
            ))}
          </RowCard>
          {Boolean(order.site_name) && (
            <RowCard>
              <ListRow
                icon={order.intervention_id ? "construct" : "business"}
                title={order.site_name}
                subtitle={t(order.intervention_id ? "orders.fromVisit" : "orders.forSite")}
                onPress={openOrigin}
              />
            </RowCard>
          )}
          {nextStatuses.includes("cancelled") && (
            <StatusButton variant="dangerTinted" order={order} status="cancelled" />
          )}
        </>
      )}
    </Screen>
  );
}
