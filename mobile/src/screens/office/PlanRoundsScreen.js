import { useState } from "react";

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
  const settings = {
    ...buildDefaultPlanSettings({ today, weekStart: route.params?.weekStart, users }),
    ...changedSettings,
  };

  if (proposal) {
    return (
      <ProposalStep
        proposal={proposal}
        settings={settings}
        onChange={setProposal}
        onBack={() => setProposal(null)}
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
