import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { restoreStop } from "../../actions/rounds";
import { canGetDirections } from "../../domain/geography";
import { canWorkOnRound, isStopStarted } from "../../domain/stops";
import { useAction } from "../../hooks/useAction";
import { useDirections } from "../../hooks/useDirections";
import { useStopCoverage } from "../../queries/roundPlanning";
import { useCurrentUser } from "../../queries/users";
import { Banner, Button, ListRow, RowCard, Sheet } from "../common";
import { SkipStopForm } from "./SkipStopForm";
import { useOpenStop } from "./useOpenStop";
import { useRoundText } from "./useRoundText";

/** One sheet holds the details and the skip form, because iOS presents one modal at a time. */
export function StopSheet({ stop, round, onClose }) {
  const { t } = useTranslation();
  const [isSkipping, setIsSkipping] = useState(false);
  const siteName = stop.site.name;
  return (
    <Sheet
      isVisible
      title={isSkipping ? t("rounds.skip.title", { siteName }) : siteName}
      onClose={onClose}
    >
      {isSkipping ? (
        <SkipStopForm stop={stop} onSkipped={onClose} />
      ) : (
        <>
          <StopDetails stop={stop} round={round} onClose={onClose} />
          <StopActions
            stop={stop}
            round={round}
            onSkip={() => setIsSkipping(true)}
            onClose={onClose}
          />
        </>
      )}
    </Sheet>
  );
}

function StopDetails({ stop, round, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDirections = useDirections();
  const { formatWindow, formatCoverageReason } = useRoundText();
  const coverage = useStopCoverage(stop, round.date);
  const { site } = stop;

  function closeAndRun(callback) {
    onClose();
    callback();
  }

  return (
    <>
      {stop.state === "skipped" && (
        <Banner
          tone="warning"
          message={t("rounds.stop.skippedBecause", { reason: stop.skip_reason })}
        />
      )}
      {Boolean(site.access_notes) && <Banner icon="key-outline" message={site.access_notes} />}
      <RowCard>
        {coverage && !isStopStarted(stop.state) && (
          <ListRow
            icon="checkbox-outline"
            title={t("rounds.deviceCount", { count: coverage.equipment.length })}
            subtitle={formatCoverageReason(coverage, round.date)}
          />
        )}
        {formatWindow(stop) && <ListRow icon="time-outline" title={formatWindow(stop)} />}
        {canGetDirections(site) && (
          <ListRow
            icon="navigate-outline"
            title={t("rounds.stop.directions")}
            subtitle={site.address}
            onPress={() => closeAndRun(() => openDirections(site))}
          />
        )}
        <ListRow
          icon="business-outline"
          title={t("rounds.stop.siteDetails")}
          subtitle={site.contact_name}
          onPress={() => closeAndRun(() => navigation.navigate("SiteDetail", { siteId: site.id }))}
        />
      </RowCard>
    </>
  );
}

function StopActions({ stop, round, onSkip, onClose }) {
  const { t } = useTranslation();
  const canWork = canWorkOnRound(useCurrentUser(), round);
  const { openStop } = useOpenStop();
  const restore = useAction(restoreStop);

  function openIntervention() {
    onClose();
    openStop(stop, round);
  }

  function undoSkip() {
    onClose();
    restore.run(stop.id);
  }

  if (isStopStarted(stop.state)) {
    const labelKey = canWork && stop.state !== "closed" ? "continue" : "view";
    return <Button label={t(`rounds.stop.${labelKey}`)} onPress={openIntervention} />;
  }
  if (!canWork) return null;
  if (stop.state === "skipped") {
    return <Button icon="arrow-undo" label={t("rounds.stop.undoSkip")} onPress={undoSkip} />;
  }
  return (
    <>
      <Button icon="play" label={t("rounds.stop.start")} onPress={openIntervention} />
      <Button variant="secondary" label={t("rounds.stop.skip")} onPress={onSkip} />
    </>
  );
}
