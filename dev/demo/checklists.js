// An item's `sample` is what the demo's past visits answered. It is not part of the template.
function buildYesNoItem(key, label, expectedValue = true) {
  return { key, label, type: "bool", required: true, expected_value: expectedValue };
}

function buildReadingItem(key, label, unit, [min, max]) {
  return { key, label, type: "number", required: true, unit, min, max };
}

const SEAL_ITEM = buildYesNoItem("seal", "Seal and safety pin intact");
const ACCESS_ITEM = buildYesNoItem("access", "Sign visible, access clear");

/** Each checklist, with the system that its equipment belongs to. */
export const DEMO_CHECKLISTS = {
  extinguisher: {
    system: { name: "Extinguishers", kind: "Fire extinguishers" },
    name: "Stored-pressure extinguisher",
    default_interval_days: 180,
    default_deadlines: [{ label: "Extended service", interval_months: 60 }],
    items: [
      SEAL_ITEM,
      buildReadingItem("pressure", "Pressure", "bar", [12, 16]),
      ACCESS_ITEM,
      { key: "label", label: "Photo of the label", type: "photo", required: false },
    ],
  },
  carbonDioxide: {
    system: { name: "Extinguishers", kind: "Fire extinguishers" },
    name: "CO₂ extinguisher",
    default_interval_days: 180,
    default_deadlines: [{ label: "Cylinder pressure test", interval_months: 120 }],
    items: [SEAL_ITEM, buildReadingItem("weight", "Weight", "kg", [13, 14.5]), ACCESS_ITEM],
  },
  light: {
    system: { name: "Emergency lighting", kind: "Lighting" },
    name: "Emergency light",
    default_interval_days: 180,
    items: [
      buildYesNoItem("battery", "Lights up on battery"),
      buildYesNoItem("indicator", "Charge indicator on"),
    ],
  },
  door: {
    system: { name: "Fire doors", kind: "Doors" },
    name: "Fire door",
    default_interval_days: 180,
    items: [
      buildYesNoItem("closing", "Closes and latches by itself"),
      buildYesNoItem("seals", "Smoke seals intact"),
      buildYesNoItem("wedged", "Wedged open or blocked", false),
    ],
  },
  detector: {
    system: { name: "Fire alarm", kind: "Detection" },
    name: "Smoke detector",
    default_interval_days: 365,
    items: [
      buildYesNoItem("response", "Responds to test smoke"),
      buildYesNoItem("zone", "Panel shows the right zone"),
    ],
  },
  panel: {
    system: { name: "Fire alarm", kind: "Detection" },
    name: "Fire alarm panel",
    default_interval_days: 180,
    items: [
      buildYesNoItem("faults", "Fault lights on", false),
      buildReadingItem("voltage", "Battery voltage", "V", [25.5, 28]),
      {
        key: "events",
        label: "Events since the last visit",
        type: "text",
        required: true,
        sample: "Weekly tests logged. No false alarms.",
      },
    ],
  },
  hoseReel: {
    system: { name: "Water supply", kind: "Sprinklers and hose reels" },
    name: "Hose reel",
    default_interval_days: 365,
    items: [
      buildYesNoItem("hose", "Hose free of cracks and leaks"),
      buildReadingItem("flow", "Flow", "l/min", [24, 60]),
    ],
  },
  valve: {
    system: { name: "Water supply", kind: "Sprinklers and hose reels" },
    name: "Sprinkler valve set",
    default_interval_days: 180,
    items: [
      buildYesNoItem("locked", "Stop valve locked open"),
      buildReadingItem("pressure", "Static pressure", "bar", [6, 10]),
      { key: "gauge", label: "Photo of the gauge", type: "photo", required: true },
    ],
  },
};

/** The key in DEMO_CHECKLISTS for each equipment type. */
export const CHECKLIST_KEY_BY_TYPE = {
  "Powder 6 kg": "extinguisher",
  "Foam 9 l": "extinguisher",
  "CO₂ 5 kg": "carbonDioxide",
  "Emergency light": "light",
  "Fire door": "door",
  "Smoke detector": "detector",
  "Fire alarm panel": "panel",
  "Hose reel": "hoseReel",
  "Sprinkler valve": "valve",
};
