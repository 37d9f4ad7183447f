import { EQUIPMENT_STATE_TONES } from "../../../components/cards/EquipmentRow";
import { getEquipmentIconName } from "../../../domain/equipment";
import { hasCoordinates } from "../../../domain/geography";
import { getEquipmentState } from "../../../domain/unitStates";

function getPlaceTone(place, today) {
  if (!place.next_due) return "neutral";
  const state = getEquipmentState(place, today);
  return EQUIPMENT_STATE_TONES[state];
}

/** Turns the rows of `listMapPlaces` into pins with the tone of their most pressing equipment. */
export function buildPlacePins(places, today) {
  return places.filter(hasCoordinates).map((place) => ({
    id: place.id,
    lat: place.lat,
    lng: place.lng,
    title: place.name,
    icon: place.kind === "site" ? "business" : getEquipmentIconName(place.name),
    tone: getPlaceTone(place, today),
  }));
}
