import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column, IconButton, ListRow, Row, RowCard } from "../../../components/common";
import { Field } from "../../../components/forms";
import { useStore } from "../../../context/StoreContext";
import { buildItem } from "../../../domain/checklistItems";
import { getExpectedValue } from "../../../domain/checklists";
import { moveItem } from "../../../domain/lists";
import { joinDetails } from "../../../utils/formatter";
import { useAnswerText } from "../../technician/inspection/useAnswerText";
import { ItemSheet } from "./ItemSheet";
import { ITEM_TYPE_ICONS } from "./itemTypeIcons";

function ItemRow({ item, ...rowProps }) {
  const { t } = useTranslation();
  const { formatRange } = useAnswerText(item);
  const summary = joinDetails(
    formatRange() ?? t(`checklistTemplates.types.${item.type}`),
    item.type === "bool" && !getExpectedValue(item) && t("checklistTemplates.expectsNo"),
    t(item.required ? "common.required" : "common.optional"),
  );
  return <ListRow title={item.label} subtitle={summary} {...rowProps} />;
}

/** A field whose value is a checklist's items, in order. */
export function ItemListField({ value: items, onChange, error }) {
  const { t } = useTranslation();
  const store = useStore();
  // The index after the last item stands for a new one.
  const [editedIndex, setEditedIndex] = useState(null);
  const [isReordering, setIsReordering] = useState(false);
  const editedItem = items[editedIndex];

  function replaceEditedItem(...newItems) {
    onChange([...items.slice(0, editedIndex), ...newItems, ...items.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  function renderMoveButtons({ label }, index) {
    return (
      <Row gap="xs">
        <IconButton
          icon="arrow-up"
          label={t("checklistTemplates.moveUp", { label })}
          disabled={index === 0}
          onPress={() => onChange(moveItem(items, index, index - 1))}
        />
        <IconButton
          icon="arrow-down"
          label={t("checklistTemplates.moveDown", { label })}
          disabled={index === items.length - 1}
          onPress={() => onChange(moveItem(items, index, index + 1))}
        />
      </Row>
    );
  }

  return (
    <Field label={t("checklistTemplates.items")} error={error}>
      <Column>
        {items.length > 0 && (
          <RowCard>
            {items.map((item, index) => (
              <ItemRow
                key={item.key}
                item={item}
                {...(isReordering
                  ? { trailing: renderMoveButtons(item, index) }
                  : { icon: ITEM_TYPE_ICONS[item.type], onPress: () => setEditedIndex(index) })}
              />
            ))}
          </RowCard>
        )}
        <Row>
          <Button
            isFlexible
            variant="tinted"
            icon="add"
            label={t("checklistTemplates.addItem")}
            onPress={() => setEditedIndex(items.length)}
          />
          {items.length > 1 && (
            <Button
              isFlexible
              variant="secondary"
              icon={isReordering ? "checkmark" : "swap-vertical"}
              label={t(isReordering ? "common.done" : "checklistTemplates.reorder")}
              onPress={() => setIsReordering(!isReordering)}
            />
          )}
        </Row>
      </Column>
      {editedIndex !== null && (
        <ItemSheet
          item={editedItem}
          onSave={(draft) =>
            replaceEditedItem(buildItem(editedItem?.key ?? store.createId(), draft))
          }
          onRemove={() => replaceEditedItem()}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Field>
  );
}
