import keyBy from "lodash/keyBy";
import { useMemo } from "react";

import { getMarkerLabel } from "../../domain/floorPlans";
import { getEquipmentState } from "../../domain/unitStates";
import { useToday } from "../../queries/useToday";
import { APPEARANCES_BY_STATE, STATELESS_APPEARANCE } from "./markerShapes";

/** Adds `unit`, `label` and `appearance` to each marker whose equipment is among `units`. */
export function useStyledMarkers(markers, units, { showsState = true } = {}) {
  const today = useToday();
  return useMemo(() => {
    const unitsById = keyBy(units, "id");
    return markers.flatMap((marker) => {
      const unit = unitsById[marker.equipment_id];
      if (!unit) return [];
      const state = getEquipmentState(unit, today);
      const appearance = showsState ? APPEARANCES_BY_STATE[state] : STATELESS_APPEARANCE;
      return { ...marker, unit, label: getMarkerLabel(unit), appearance };
    });
  }, [markers, units, today, showsState]);
}
