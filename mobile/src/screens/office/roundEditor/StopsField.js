import keyBy from "lodash/keyBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column, SectionHeader } from "../../../components/common";
import { Field } from "../../../components/forms";
import { SitePickerSheet } from "../../../components/forms/SitePicker";
import { useStore } from "../../../context/StoreContext";
import { hasCoordinates, orderByDistance } from "../../../domain/geography";
import { moveItem } from "../../../domain/lists";
import { buildStopDraft } from "../../../domain/roundDrafts";
import { useStopSites } from "../../../queries/roundPlanning";
import { StopCard } from "./StopCard";

const MIN_SORTABLE_STOP_COUNT = 3;

/** Edits the ordered stop drafts of a round. */
export function StopsField({ value: stops, onChange, error, roundDate, startedStopIds }) {
  const { t } = useTranslation();
  const store = useStore();
  const [isPickingSite, setIsPickingSite] = useState(false);
  const sitesById = keyBy(useStopSites(stops).data, "id");
  const getSite = (stop) => sitesById[stop.site_id];

  function removeStop(stop) {
    onChange(stops.filter(({ id }) => id !== stop.id));
  }

  function toggleSite(site) {
    const stop = stops.find(({ site_id }) => site_id === site.id);
    if (!stop) {
      onChange([...stops, buildStopDraft(store.createId(), site.id)]);
    } else if (!startedStopIds.includes(stop.id)) {
      removeStop(stop);
    }
  }

  function updateStop(index, values) {
    onChange(stops.map((stop, stopIndex) => (stopIndex === index ? { ...stop, ...values } : stop)));
  }

  const canSort = stops.map(getSite).filter(hasCoordinates).length >= MIN_SORTABLE_STOP_COUNT;
  const sortAction = {
    icon: "swap-vertical",
    label: t("rounds.editor.orderByDistance"),
    onPress: () => onChange(orderByDistance(stops, getSite)),
  };

  return (
    <Column>
      <Field error={error}>
        <SectionHeader title={t("rounds.editor.stops")} action={canSort && sortAction} />
      </Field>
      {stops.map((stop, index) => (
        <StopCard
          key={stop.id}
          stop={stop}
          site={getSite(stop)}
          number={index + 1}
          isLast={index === stops.length - 1}
          isStarted={startedStopIds.includes(stop.id)}
          roundDate={roundDate}
          onChange={(values) => updateStop(index, values)}
          onMove={(offset) => onChange(moveItem(stops, index, index + offset))}
          onRemove={() => removeStop(stop)}
        />
      ))}
      <Button
        variant="tinted"
        icon="add"
        label={t("rounds.editor.addStop")}
        onPress={() => setIsPickingSite(true)}
      />
      {isPickingSite && (
        <SitePickerSheet
          isMultiple
          title={t("rounds.editor.addStop")}
          selectedIds={stops.map((stop) => stop.site_id)}
          onSelect={toggleSite}
          onClose={() => setIsPickingSite(false)}
        />
      )}
    </Column>
  );
}
