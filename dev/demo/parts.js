export const DEMO_PARTS = [
  { code: "PG-23", name: "Pressure gauge", unit_price_minor: 1500, stock: 38 },
  { code: "SP-01", name: "Safety pin and seal", unit_price_minor: 180, stock: 240 },
  { code: "HS-06", name: "Extinguisher hose", unit_price_minor: 1250, stock: 16 },
  { code: "WB-02", name: "Wall bracket", unit_price_minor: 690, stock: 25 },
  { code: "BT-36", name: "Emergency light battery", unit_price_minor: 1890, stock: 12 },
  { code: "BT-12", name: "Panel battery 12 V", unit_price_minor: 3200, stock: 6 },
  { code: "SD-40", name: "Smoke detector head", unit_price_minor: 4150, stock: 9 },
  { code: "DC-03", name: "Door closer", unit_price_minor: 7400, stock: 2 },
  { code: "HR-30", name: "Reel hose 30 m", unit_price_minor: 11800, stock: 0 },
  { code: "RF-06", name: "Powder refill 6 kg", unit_price_minor: 2800, stock: null },
];
