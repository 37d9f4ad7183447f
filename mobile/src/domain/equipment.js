import { addMonthsToDate } from "./dates";
import { deriveEquipmentDeadlineId } from "./derivedIds";
import { listScanCodes } from "./scanCodes";

const DEFAULT_ICON_NAME = "cube";

// Types are free text, so icons go by English and Arabic keywords. The first match wins.
const ICON_RULES = [
  ["exit", /door|exit|shutter|باب|أبواب|مخرج/i],
  ["bulb", /light|lamp|luminaire|إنارة|إضاءة|مصباح/i],
  ["notifications", /detect|alarm|sounder|call point|smoke|كاشف|إنذار/i],
  ["flame", /extinguish|powder|foam|co2|co₂|boiler|burner|طفاي|مطفأ|بودرة|رغوة|غلاية/i],
  ["water", /sprinkler|hose|hydrant|pump|valve|water|رشاش|خرطوم|مضخ|صمام|مياه/i],
  ["snow", /hvac|\bair\b|chiller|cool|\bfan|ventilat|damper|تكييف|مكيف|مروحة|تهوية/i],
  ["flash", /electric|generator|\bups\b|batter|panel|switch|كهرب|مولد|بطاري|لوحة/i],
  ["swap-vertical", /lift|elevator|hoist|مصعد/i],
  ["medkit", /first.aid|defibrillator|\baed\b|إسعاف/i],
];

/** Returns the Ionicons name for an equipment `type` or a system's name or `kind`. */
export function getEquipmentIconName(type) {
  const rule = ICON_RULES.find(([, pattern]) => pattern.test(type));
  return rule ? rule[0] : DEFAULT_ICON_NAME;
}

/** Returns the text that tells a unit from others of its type: a code, else the serial. */
export function getEquipmentIdentifier(equipment) {
  return listScanCodes(equipment)[0]?.code ?? equipment.serial ?? null;
}

/** Comparator for the order in which a technician walks past the units of one system. */
export function compareByWalkOrder(first, second) {
  return first.sort_index - second.sort_index || (first.id < second.id ? -1 : 1);
}

/** Returns the `equipment_deadlines` rows that new `equipment` gets from `template`. */
export function buildDefaultDeadlines(equipment, template) {
  return (template?.default_deadlines ?? []).map(({ label, interval_months }, index) => ({
    id: deriveEquipmentDeadlineId(equipment.id, index),
    equipment_id: equipment.id,
    label,
    interval_months,
    last_done: null,
    next_due: addMonthsToDate(equipment.created_on, interval_months),
  }));
}
