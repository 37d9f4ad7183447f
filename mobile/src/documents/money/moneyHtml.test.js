import { COLLECTION, INVOICE, PART_LINE, SITE } from "../../../../dev/testing/moneyRows";
import { renderInvoiceHtml, renderReceiptHtml } from "./moneyHtml";

function renderInvoice(fields, language = "en") {
  return renderInvoiceHtml({ invoice: { ...INVOICE, site: SITE, ...fields }, language });
}

test("markup in a part's name stays text", () => {
  const lines = [{ ...PART_LINE, name: "Valve <b>A&B</b>" }];

  expect(renderInvoice({ lines })).toContain("Valve &lt;b&gt;A&amp;B&lt;/b&gt;");
});

test("an invoice without a number says so and shows its reference", () => {
  expect(renderInvoice({ id: "0a1b2c3d-4e5f", number: null })).toContain(
    "Number pending · 0A1B2C3D",
  );
});

test.each([
  ["JPY", "8,540"],
  ["JOD", "8.540"],
])("a total in %s has the currency's decimals", (currency, expectedText) => {
  expect(renderInvoice({ currency })).toContain(`${expectedText}<`);
});

test("the receipt of a reversed payment does not say that it was received", () => {
  const source = renderReceiptHtml({
    collection: { ...COLLECTION, reversed_at: "2027-01-12T09:00:00.000Z" },
    invoice: { ...INVOICE, outstanding_minor: 8540 },
    date: "2027-01-12",
    timeZone: "UTC",
    language: "en",
  });

  expect(source).toContain("Reversed on 12 January 2027");
  expect(source).not.toContain("Amount received");
});
