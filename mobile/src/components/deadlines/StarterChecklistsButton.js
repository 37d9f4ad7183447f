import xor from "lodash/xor";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { addStarterChecklists } from "../../actions/starterChecklists";
import { buildStarterTemplate, STARTER_CHECKLISTS } from "../../domain/starterChecklists";
import { useAction } from "../../hooks/useAction";
import { useChecklistTemplates } from "../../queries/checklistTemplates";
import { joinDetails } from "../../utils/formatter";
import { Banner, Button, CheckboxIcon, ErrorBanner, ListRow, RowCard, Sheet } from "../common";

function StarterChecklistsSheet({ starters, onClose }) {
  const { t } = useTranslation();
  const [selectedKeys, setSelectedKeys] = useState([]);
  const add = useAction(addStarterChecklists, { showsErrorToast: false });
  const selectedTemplates = starters
    .filter(({ key }) => selectedKeys.includes(key))
    .map(({ template }) => template);

  async function addSelectedTemplates() {
    const { isSaved } = await add.run(selectedTemplates);
    if (isSaved) onClose();
  }

  function renderStarter({ key, intervalMonths, template }) {
    const isSelected = selectedKeys.includes(key);
    return (
      <ListRow
        key={key}
        role="checkbox"
        aria-checked={isSelected}
        title={template.name}
        subtitle={joinDetails(
          t("furtherDeadlines.interval", { count: intervalMonths }),
          ...template.default_deadlines.map(({ label }) => label),
        )}
        trailing={<CheckboxIcon isChecked={isSelected} />}
        onPress={() => setSelectedKeys((keys) => xor(keys, [key]))}
      />
    );
  }

  const footer = (
    <Button
      isFlexible
      icon="add"
      label={t("starterChecklists.add", { number: selectedTemplates.length })}
      disabled={selectedTemplates.length === 0}
      isLoading={add.isPending}
      onPress={addSelectedTemplates}
    />
  );
  return (
    <Sheet isVisible title={t("starterChecklists.title")} onClose={onClose} footer={footer}>
      <ErrorBanner error={add.error} />
      <Banner message={t("starterChecklists.disclaimer")} />
      <RowCard>{starters.map(renderStarter)}</RowCard>
    </Sheet>
  );
}

/** Offers the starter checklists whose name no checklist in use has. */
export function StarterChecklistsButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const templates = useChecklistTemplates().data ?? [];
  const usedNames = templates.filter((row) => !row.retired_on).map(({ name }) => name);
  const starters = STARTER_CHECKLISTS.map((starter) => ({
    ...starter,
    template: buildStarterTemplate(starter, t),
  })).filter(({ template }) => !usedNames.includes(template.name));
  if (starters.length === 0) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="albums-outline"
        label={t("starterChecklists.open")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StarterChecklistsSheet starters={starters} onClose={() => setIsOpen(false)} />}
    </>
  );
}
