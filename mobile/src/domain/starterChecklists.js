import { buildItem, buildItemDraft } from "./checklistItems";

const DAYS_PER_YEAR = 365;

const defineCheck = (key) => ({ key, type: "bool", required: true });
const defineReading = (key, unit) => ({ key, type: "number", required: true, unit });
const PHOTO_ITEM = { key: "photo", type: "photo", required: false };
const REMARKS_ITEM = { key: "remarks", type: "text", required: false };

// Readings have no range, because it depends on the make and model.
export const STARTER_CHECKLISTS = [
  {
    key: "extinguisher",
    intervalMonths: 6,
    deadlineMonths: { overhaul: 60, pressureTest: 120 },
    items: [
      ...["accessible", "seal", "undamaged", "hose", "gauge"].map(defineCheck),
      { ...defineReading("pressure", "bar"), required: false },
    ],
  },
  {
    key: "hoseReel",
    intervalMonths: 12,
    deadlineMonths: { pressureTest: 60 },
    items: [
      ...["accessible", "unwinds", "hose", "noLeaks"].map(defineCheck),
      defineReading("pressure", "bar"),
    ],
  },
  {
    key: "sprinkler",
    intervalMonths: 3,
    deadlineMonths: { internalInspection: 60 },
    items: [
      ...["valvesOpen", "headsClear", "noLeaks", "flowAlarm"].map(defineCheck),
      defineReading("pressure", "bar"),
    ],
  },
  {
    key: "fireAlarm",
    intervalMonths: 6,
    deadlineMonths: {},
    items: ["clean", "triggers", "sounders", "panel", "standbyPower"].map(defineCheck),
  },
  {
    key: "emergencyLight",
    intervalMonths: 1,
    deadlineMonths: { durationTest: 12 },
    items: ["chargeIndicator", "lightsUp", "clean"].map(defineCheck),
  },
  {
    key: "fireDoor",
    intervalMonths: 6,
    deadlineMonths: {},
    items: ["accessible", "selfCloses", "doorSeals", "hardware", "undamaged"].map(defineCheck),
  },
  {
    key: "hvac",
    intervalMonths: 6,
    deadlineMonths: {},
    items: [
      ...["filters", "drain", "fan", "noLeaks"].map(defineCheck),
      defineReading("airTemperature", "°C"),
    ],
  },
];

/** Returns the input of `createChecklistTemplate`, in the language of `t`. */
export function buildStarterTemplate(starter, t) {
  const translateItem = ({ key, ...fields }) =>
    buildItem(key, buildItemDraft({ ...fields, label: t(`starterChecklists.items.${key}`) }));
  return {
    name: t(`starterChecklists.names.${starter.key}`),
    items: [...starter.items, PHOTO_ITEM, REMARKS_ITEM].map(translateItem),
    default_interval_days: Math.floor((starter.intervalMonths * DAYS_PER_YEAR) / 12),
    default_deadlines: Object.entries(starter.deadlineMonths).map(([key, months]) => ({
      label: t(`starterChecklists.deadlines.${key}`),
      interval_months: months,
    })),
  };
}
