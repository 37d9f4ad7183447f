import creditCases from "../../../contract/credit-notes.json";
import balanceCases from "../../../contract/invoice-balances.json";
import { calculateCreditTotals, calculateInvoiceBalance } from "./invoices";

test.each(balanceCases)("balance %# is $expected.status", ({ expected, ...invoice }) => {
  expect(calculateInvoiceBalance(invoice)).toEqual(expected);
});

test.each(creditCases)(
  "credit note %# totals $expected.total_minor",
  ({ credit, earlier_credits: earlierCredits, expected, ...rates }) => {
    expect(calculateCreditTotals(credit, earlierCredits, rates)).toEqual(expected);
  },
);
