import { fireEvent, screen } from "@testing-library/react-native";

import {
  INTERVENTION,
  INVOICE,
  PARTLY_PAID_INVOICE,
  SITE,
} from "../../../../dev/testing/moneyRows";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { CollectPaymentScreen } from "./CollectPaymentScreen";

function renderCollectPayment(invoice) {
  return renderScreen(CollectPaymentScreen, {
    params: { interventionId: INTERVENTION.id },
    rows: { sites: [SITE], invoices: [invoice] },
  });
}

test("the prefilled outstanding amount pays the invoice", async () => {
  await renderCollectPayment(PARTLY_PAID_INVOICE);

  fireEvent.press(await screen.findByRole("button", { name: "Record payment" }));

  expect(await screen.findByText("€35.40 received")).toBeOnTheScreen();
});

test.each([
  ["40.00", "That is more than the €35.40 still to pay."],
  ["0", "Enter an amount above zero."],
  ["1.005", "Enter an amount like 35.40."],
])("the amount %s is refused at its field", async (amountText, expectedMessage) => {
  await renderCollectPayment(PARTLY_PAID_INVOICE);

  fireEvent.changeText(await screen.findByDisplayValue("35.40"), amountText);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a paid invoice offers no form", async () => {
  await renderCollectPayment({ ...INVOICE, collected_minor: 8540 });

  expect(await screen.findByText("Nothing to collect")).toBeOnTheScreen();
});
