import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";

import { getDeadlineBucket } from "./dates";
import { compareByWalkOrder } from "./equipment";
import { foldSearchText } from "./searchText";
import { getEarliestDue } from "./unitStates";

const isInService = (unit) => !unit.retired_on;
const isInBucket = (bucket) => (unit, today) =>
  isInService(unit) && getDeadlineBucket(getEarliestDue(unit), today) === bucket;

const FILTERS = {
  in_service: isInService,
  overdue: isInBucket("overdue"),
  due_soon: isInBucket("due_soon"),
  defective: (unit) => isInService(unit) && Boolean(unit.has_open_defect),
  retired: (unit) => !isInService(unit),
};

/** Returns the number of units that each filter keeps. */
export function countEquipmentByFilter(equipment, today) {
  return mapValues(FILTERS, (matches) => equipment.filter((unit) => matches(unit, today)).length);
}

/**
 * Returns `{ system, equipment }` for each system, with the matching units in walk order.
 * A system without matches stays only where it is itself what the filter lists.
 */
export function groupEquipmentBySystem({ systems, equipment, filter, searchText, today }) {
  const words = foldSearchText(searchText).split(/\s+/).filter(Boolean);
  const matchingUnits = equipment
    .filter((unit) => FILTERS[filter](unit, today))
    .filter((unit) => words.every((word) => unit.search_text.includes(word)))
    .sort(compareByWalkOrder);
  const unitsBySystemId = groupBy(matchingUnits, "system_id");
  const isListedWhenEmpty = (system) =>
    words.length === 0 && filter === (system.retired_on ? "retired" : "in_service");
  return systems
    .map((system) => ({ system, equipment: unitsBySystemId[system.id] ?? [] }))
    .filter((group) => group.equipment.length > 0 || isListedWhenEmpty(group.system));
}
