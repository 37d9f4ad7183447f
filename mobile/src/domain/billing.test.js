import { buildBilling } from "./billing";

test("a visit is not priced from an organisation row whose rates were withheld", () => {
  const organisation = { currency: "EUR", labour_rate_minor: null, tax_rate_pct: null };

  expect(() => buildBilling({ organisation, site: {}, partLines: [], timeEntries: [] })).toThrow(
    expect.objectContaining({ code: "rates_not_synced" }),
  );
});
