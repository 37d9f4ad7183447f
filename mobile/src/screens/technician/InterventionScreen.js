import { useTranslation } from "react-i18next";

import { Screen, TabStrip } from "../../components/common";
import { AttachmentsTab } from "../../components/media/AttachmentsTab";
import { PartsTab } from "../../components/money/PartsTab";
import { canDoFieldWork, canReadPrices } from "../../domain/roles";
import { isUnfinished } from "../../domain/interventions";
import { useCollaborators } from "../../hooks/useCollaborators";
import { useEditableIntervention } from "../../hooks/useEditableIntervention";
import { useFormat } from "../../hooks/useFormat";
import { useLabour } from "../../hooks/useLabour";
import { useNotesConflict } from "../../queries/interventions";
import { useCurrentUser } from "../../queries/users";
import { joinDetails } from "../../utils/formatter";
import { ChecklistTab } from "./intervention/ChecklistTab";
import { FinishedFooter, WorkFooter } from "./intervention/InterventionFooters";
import { NotesConflictBanner } from "./intervention/NotesConflict";
import { NotesTab } from "./intervention/NotesTab";
import { TimeTab } from "./intervention/TimeTab";

const TAB_COMPONENTS = {
  checklist: ChecklistTab,
  notes: NotesTab,
  attachments: AttachmentsTab,
  parts: PartsTab,
  time: TimeTab,
};
// These tabs render their own CardList. The others scroll inside the Screen.
const LIST_TABS = ["checklist"];

export function InterventionScreen({ navigation, route }) {
  const { interventionId, tab = "checklist" } = route.params;
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { role } = useCurrentUser();
  const { query, intervention, site, isEditable } = useEditableIntervention(interventionId);
  const collaborators = useCollaborators(interventionId);
  const { labourMinutes } = useLabour(interventionId);
  const hasNotesConflict = useNotesConflict(interventionId) !== null;

  const Tab = TAB_COMPONENTS[tab];
  const selectTab = (value) => navigation.setParams({ tab: value });
  const tabs = Object.keys(TAB_COMPONENTS)
    .filter((value) => value !== "parts" || canReadPrices(role))
    .map((value) => ({ value, label: t(`interventions.tabs.${value}`) }));

  function renderFooter() {
    if (isEditable) return <WorkFooter intervention={intervention} />;
    const hasActions = intervention.status === "closed" || canDoFieldWork(role);
    return (
      !isUnfinished(intervention) && hasActions && <FinishedFooter intervention={intervention} />
    );
  }

  return (
    <Screen
      title={site?.name ?? t("interventions.title")}
      subtitle={
        intervention &&
        joinDetails(
          t(`interventionStatuses.${intervention.status}`),
          labourMinutes > 0 && formatDuration(labourMinutes),
        )
      }
      layout={LIST_TABS.includes(tab) ? "list" : "scroll"}
      query={query}
      toolbar={
        intervention && (
          <>
            <TabStrip tabs={tabs} value={tab} onChange={selectTab} />
            {hasNotesConflict && tab !== "notes" && (
              <NotesConflictBanner onCompare={() => selectTab("notes")} />
            )}
          </>
        )
      }
      footer={intervention && renderFooter()}
    >
      {() => (
        <Tab intervention={intervention} isEditable={isEditable} collaborators={collaborators} />
      )}
    </Screen>
  );
}
