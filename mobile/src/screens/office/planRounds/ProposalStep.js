import { useNavigation } from "@react-navigation/native";
import sumBy from "lodash/sumBy";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { createProposedRound } from "../../../actions/rounds";
import {
  Banner,
  Button,
  CardList,
  ProgressBar,
  Row,
  Screen,
  showToast,
  StatTile,
  Text,
} from "../../../components/common";
import { useDiscardGuard } from "../../../components/forms";
import { moveProposedSite, updateProposedRound } from "../../../domain/roundProposals";
import { useAction } from "../../../hooks/useAction";
import { DueSiteRow, ProposedRoundRow } from "./ProposalRows";
import { AdjustRoundSheet, MoveSiteSheet } from "./ProposalSheets";

const getRowKey = (row) => row.site?.id ?? "round";

export function ProposalStep({ proposal, settings, onChange, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creation = useAction(createProposedRound);
  const [movingSite, setMovingSite] = useState(null);
  const [adjustedKey, setAdjustedKey] = useState(null);
  const [savedCount, setSavedCount] = useState(null);
  const isSavingRef = useRef(false);
  const { rounds, unplannedSites } = proposal;
  const isSaving = savedCount !== null;
  const adjustedRound = rounds.find((round) => round.key === adjustedKey);
  useDiscardGuard(rounds.length > 0, isSavingRef);

  /** After a failure only the unsaved rounds stay in the proposal, so a retry duplicates none. */
  async function saveRounds() {
    isSavingRef.current = true;
    for (const [index, round] of rounds.entries()) {
      setSavedCount(index);
      const { isSaved } = await creation.run(round);
      if (!isSaved) {
        onChange({ ...proposal, rounds: rounds.slice(index) });
        setSavedCount(null);
        isSavingRef.current = false;
        return;
      }
    }
    showToast(t("rounds.plan.saved", { count: rounds.length }));
    navigation.popTo("Tabs", { screen: "Rounds", params: { date: rounds[0].date } });
  }

  function moveSite(roundKey) {
    onChange(moveProposedSite(proposal, movingSite, roundKey));
    setMovingSite(null);
  }

  function renderRow(row, index, { round }) {
    if (row === round) {
      return (
        <ProposedRoundRow
          round={round}
          settings={settings}
          disabled={isSaving}
          onPress={() => setAdjustedKey(round.key)}
        />
      );
    }
    return (
      <DueSiteRow
        dueSite={row}
        number={round && index}
        disabled={isSaving}
        onPress={() => setMovingSite(row)}
      />
    );
  }

  const sections = [
    ...rounds.map((round) => ({ key: round.key, round, items: [round, ...round.dueSites] })),
    { key: "unplanned", title: t("rounds.plan.leftOut"), items: unplannedSites },
  ];
  const saveLabel = t("rounds.plan.save", { count: rounds.length });

  return (
    <Screen
      isNarrow
      title={t("rounds.plan.proposal")}
      layout="list"
      onBack={isSaving ? undefined : onBack}
      toolbar={
        isSaving && <ProgressBar value={savedCount} total={rounds.length} label={saveLabel} />
      }
      footer={
        rounds.length > 0 && (
          <Button isFlexible label={saveLabel} isLoading={isSaving} onPress={saveRounds} />
        )
      }
    >
      <CardList
        sections={sections}
        getKey={getRowKey}
        renderItem={renderRow}
        header={<ProposalSummary {...proposal} />}
      />
      {movingSite && (
        <MoveSiteSheet
          dueSite={movingSite}
          rounds={rounds}
          onSelect={moveSite}
          onClose={() => setMovingSite(null)}
        />
      )}
      {adjustedRound && (
        <AdjustRoundSheet
          round={adjustedRound}
          onChange={(values) => onChange(updateProposedRound(proposal, adjustedKey, values))}
          onClose={() => setAdjustedKey(null)}
        />
      )}
    </Screen>
  );
}

function ProposalSummary({ rounds, unplannedSites }) {
  const { t } = useTranslation();
  if (rounds.length === 0) return <Banner tone="warning" message={t("rounds.plan.noRounds")} />;
  return (
    <>
      <Row>
        <StatTile tone="brand" value={rounds.length} label={t("rounds.week.title")} />
        <StatTile
          tone="brand"
          value={sumBy(rounds, (round) => round.dueSites.length)}
          label={t("rounds.editor.stops")}
        />
        <StatTile
          tone={unplannedSites.length > 0 ? "warning" : "success"}
          value={unplannedSites.length}
          label={t("rounds.plan.leftOut")}
        />
      </Row>
      <Text variant="caption">{t("rounds.plan.adjustHint")}</Text>
    </>
  );
}
