import { canEditIntervention } from "./interventions";

const technician = { id: "sam", role: "technician" };
const intervention = { status: "in_progress", creator_ids: ["alex"] };

test("a technician edits an intervention on their round", () => {
  expect(canEditIntervention(technician, intervention, { technician_ids: ["sam"] })).toBe(true);
});

test("a technician keeps editing what they started after a reassignment", () => {
  const ownIntervention = { ...intervention, creator_ids: ["sam"] };

  expect(canEditIntervention(technician, ownIntervention, { technician_ids: [] })).toBe(true);
});

test("a technician cannot edit a colleague's intervention outside a round", () => {
  expect(canEditIntervention(technician, intervention, null)).toBe(false);
});

test("a safety manager cannot edit", () => {
  expect(canEditIntervention({ id: "alex", role: "safety_manager" }, intervention)).toBe(false);
});

test.each(["closed", "cancelled"])("an admin cannot edit a %s intervention", (status) => {
  expect(canEditIntervention({ role: "admin" }, { ...intervention, status })).toBe(false);
});
