import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, Sheet, Text } from "../../../components/common";
import { ChoiceField, Field, NumberField, TextField } from "../../../components/forms";
import { getExpectedValue, getRangeViolation } from "../../../domain/checklists";
import { parseReading } from "../../../domain/numberInput";
import { useAnswerText } from "../../technician/inspection/useAnswerText";

function ItemPreview({ item }) {
  const { t } = useTranslation();
  const { formatRange } = useAnswerText(item);
  const [value, setValue] = useState("");
  const fieldProps = { label: item.label, value, onChange: setValue };
  const requirement = item.required ? t("common.required") : undefined;

  switch (item.type) {
    case "bool": {
      const options = [true, false].map((answer) => ({
        value: answer,
        label: t(answer ? "common.yes" : "common.no"),
        tone: answer === getExpectedValue(item) ? "success" : "error",
      }));
      return <ChoiceField {...fieldProps} detail={requirement} options={options} />;
    }
    case "number": {
      const reading = parseReading(value);
      const isOutOfRange = reading !== null && getRangeViolation(item, reading) !== null;
      return (
        <NumberField
          {...fieldProps}
          isSigned
          detail={formatRange() ?? requirement}
          suffix={item.unit ?? undefined}
          tone={isOutOfRange ? "warning" : undefined}
          hint={isOutOfRange ? t("checklistTemplates.rangeHint") : undefined}
        />
      );
    }
    case "text":
      return <TextField {...fieldProps} multiline detail={requirement} />;
    default:
      return (
        <Field label={item.label} detail={requirement}>
          <Button
            disabled
            variant="secondary"
            icon="camera-outline"
            label={t("checklistTemplates.takePhoto")}
          />
        </Field>
      );
  }
}

export function PreviewSheet({ items, onClose }) {
  const { t } = useTranslation();
  const hintKey = items.length > 0 ? "previewHint" : "itemsRequired";
  return (
    <Sheet isVisible title={t("checklistTemplates.preview")} onClose={onClose}>
      <Text variant="caption">{t(`checklistTemplates.${hintKey}`)}</Text>
      {items.map((item) => (
        <Card key={item.key}>
          <ItemPreview item={item} />
        </Card>
      ))}
    </Sheet>
  );
}
