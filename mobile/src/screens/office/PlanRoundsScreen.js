import { useState } from "react";

import { useDiscardConfirmation } from "../../components/forms";
import { buildDefaultPlanSettings } from "../../domain/planPeriods";
import { useToday } from "../../queries/useToday";
import { useUsersById } from "../../queries/users";
import { PlanSettingsStep } from "./planRounds/PlanSettingsStep";
import { ProposalStep } from "./planRounds/ProposalStep";

/** Two steps: the settings, then the proposal. Nothing is saved before the second one confirms. */
export function PlanRoundsScreen({ route }) {
  const today = useToday();
  const users = Object.values(useUsersById());
  const [changedSettings, setChangedSettings] = useState({});
  const [proposal, setProposal] = useState(null);
  const [isAdjusted, setIsAdjusted] = useState(false);
  const confirmDiscard = useDiscardConfirmation();
  const settings = {
    ...buildDefaultPlanSettings({ today, weekStart: route.params?.weekStart, users }),
    ...changedSettings,
  };

  function adjustProposal(adjustedProposal) {
    setProposal(adjustedProposal);
    setIsAdjusted(true);
  }

  async function discardProposal() {
    if (isAdjusted && !(await confirmDiscard())) return;
    setProposal(null);
    setIsAdjusted(false);
  }

  if (proposal) {
    return (
      <ProposalStep
        proposal={proposal}
        settings={settings}
        onChange={adjustProposal}
        onBack={discardProposal}
      />
    );
  }
  return (
    <PlanSettingsStep
      settings={settings}
      onChange={(values) => setChangedSettings({ ...changedSettings, ...values })}
      onPropose={setProposal}
    />
  );
}
