// `day` counts from the day on which the demo is loaded. `site` and `technician` are keys of
// DEMO_SITES and DEMO_LOGINS.

/** The hotel's last visit left these out, so today's stop there covers only three units. */
export const SHORT_STOP_CODES = ["EQ-0042", "EQ-0043", "EQ-0044"];

/**
 * Signed visits, oldest first, so that invoice numbers follow the dates. `findings` gives a unit's
 * failing answer or its outcome by QR code; every other unit passes.
 */
export const PAST_VISITS = [
  { day: -372, site: "depot", technician: "secondTechnician", payment: { method: "transfer" } },
  { day: -351, site: "hotel", technician: "technician", payment: { method: "transfer" } },
  {
    day: -192,
    site: "depot",
    technician: "technician",
    findings: { "EQ-0074": { itemKey: "hose", value: false, note: "Split near the nozzle" } },
    payment: { method: "cheque", reference: "100482" },
  },
  { day: -176, site: "school", technician: "technician", payment: { method: "transfer" } },
  {
    day: -171,
    site: "hotel",
    technician: "secondTechnician",
    partCodes: ["PG-23", "SP-01"],
    payment: { method: "card_terminal" },
  },
  { day: -165, site: "clinic", technician: "technician", payment: { method: "transfer" } },
  { day: -158, site: "careHome", technician: "secondTechnician", payment: { method: "cash" } },
  {
    day: -40,
    site: "hotel",
    technician: "technician",
    excludedCodes: SHORT_STOP_CODES,
    notes: "The basement corridor was being painted. Its three units move to the next visit.",
    payment: { method: "transfer" },
  },
  {
    day: -12,
    site: "library",
    technician: "secondTechnician",
    findings: {
      "EQ-0131": { itemKey: "pressure", value: 10.8, note: "Slow leak at the valve" },
      "EQ-0137": { outcome: "not_accessible", note: "Map store locked" },
    },
    partCodes: ["BT-36"],
    payment: { method: "cash", amountMinor: 5000 },
  },
  {
    day: -3,
    site: "offices",
    technician: "technician",
    findings: { "EQ-0166": { itemKey: "closing", value: false, note: "The closer has lost oil" } },
    partCodes: ["WB-02", "SP-01"],
  },
];

/** The first stop of today's round, which the technician has already closed. */
export const TODAYS_VISIT = {
  day: 0,
  site: "school",
  technician: "technician",
  partCodes: ["BT-36"],
  payment: { method: "card_terminal" },
};

export const TODAYS_ROUND = {
  day: 0,
  name: "Town centre",
  technicians: ["technician"],
  stops: [
    { site: "school", window: ["08:00", "10:00"] },
    { site: "hotel", window: ["10:30", "12:00"], codes: SHORT_STOP_CODES },
    { site: "depot", window: ["13:00", "15:00"] },
    { site: "clinic", window: ["15:30", "17:00"] },
  ],
};

export const OTHER_ROUNDS = [
  {
    day: 0,
    name: "Repairs",
    technicians: ["secondTechnician"],
    stops: [{ site: "library", window: ["09:30", "11:00"], codes: ["EQ-0131", "EQ-0137"] }],
  },
  {
    day: 2,
    technicians: ["technician", "secondTechnician"],
    stops: [{ site: "careHome", window: ["09:00", "12:00"] }],
  },
  {
    day: 4,
    name: "Repairs",
    technicians: ["technician"],
    stops: [
      { site: "offices", window: ["08:30", "10:00"], codes: ["EQ-0166"] },
      { site: "depot", window: ["11:00", "12:30"], codes: ["EQ-0074"] },
    ],
  },
];
