import { useTranslation } from "react-i18next";

import { stepPartLine } from "../../actions/partLines";
import { useAction } from "../../hooks/useAction";
import { useCurrentUser, useUsersById } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";
import { ListRow, Text } from "../common";
import { QuantityRow } from "./QuantityRow";
import { usePartCaption } from "./usePartCaption";

/** `line` is a row of `usePartLines`. Without `onEdit` it is read-only. */
export function PartLineRow({ line, onEdit }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const author = useUsersById()[line.created_by];
  const caption = usePartCaption()(line);
  const step = useAction(stepPartLine);
  const remarks = joinDetails(
    !line.is_billable && t("parts.noCharge"),
    line.order_id && t("parts.ordered"),
    author && author.id !== user.id && t("parts.addedBy", { name: author.name }),
  );
  const remarksText = remarks !== "" && (
    <Text variant="captionStrong" tone="brand">
      {remarks}
    </Text>
  );

  if (!onEdit) {
    const quantity = <Text variant="rowTitle">{t("parts.times", { qty: line.qty })}</Text>;
    return (
      <ListRow title={line.name} subtitle={caption} trailing={quantity}>
        {remarksText}
      </ListRow>
    );
  }
  return (
    <QuantityRow
      title={line.name}
      caption={caption}
      value={line.qty}
      onChange={(qty) => step.run(line, qty)}
      onPress={() => onEdit(line)}
    >
      {remarksText}
    </QuantityRow>
  );
}
