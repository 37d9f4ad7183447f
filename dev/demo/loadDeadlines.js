import { createEquipmentDeadline } from "../../mobile/src/actions/equipmentDeadlines";
import { addDaysToDate, addMonthsToDate } from "../../mobile/src/domain/dates";
import { findEquipmentByCode } from "../../mobile/src/queries/equipmentCodes";
import { getToday } from "../../mobile/src/queries/today";

const DEADLINES = [
  { code: "EQ-0070", label: "Valve overhaul", intervalMonths: 36, dueDay: -21 },
  { code: "EQ-0046", label: "Replace batteries", intervalMonths: 48, dueDay: 18 },
  { code: "EQ-0050", label: "Hose pressure test", intervalMonths: 60, dueDay: 75 },
];

/** Adds further deadlines, beside those of the checklists, in an office `store`. */
export async function loadDeadlines(store) {
  const today = await getToday(store);
  for (const { code, label, intervalMonths, dueDay } of DEADLINES) {
    const nextDue = addDaysToDate(today, dueDay);
    const values = {
      label,
      interval_months: intervalMonths,
      last_done: addMonthsToDate(nextDue, -intervalMonths),
      next_due: nextDue,
    };
    const equipment = await findEquipmentByCode(store, code);
    await createEquipmentDeadline(store, { equipmentId: equipment.id, values });
  }
}
