import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { pressButton } from "../../../../dev/testing/pressButton";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import {
  buildSealAnswer,
  buildSignableVisit,
  INTERVENTION_ID,
  SIGNATURE_STROKE,
} from "../../../../dev/testing/signableVisit";
import { listOutboxEntries, seedRows, TEST_TIME } from "../../../../dev/testing/testStore";
import { ReportDetailScreen } from "../common/ReportDetailScreen";
import { SignatureScreen } from "./SignatureScreen";

function renderSignature(rows = buildSignableVisit()) {
  return renderScreen(SignatureScreen, {
    rows,
    params: { interventionId: INTERVENTION_ID },
    screens: { ReportDetail: ReportDetailScreen },
  });
}

async function drawSignature() {
  await screen.findByLabelText("Signature pad");
  act(() => fireGestureHandler(getByGestureTestId("signature-gesture"), SIGNATURE_STROKE));
}

async function signAndClose() {
  await drawSignature();
  await pressButton("Confirm and close");
  await screen.findByText("Signed and closed");
}

async function getSigningPayload(store) {
  return (await listOutboxEntries(store)).find(({ table }) => table === "reports")?.payload;
}

test("confirming without a signature asks for one", async () => {
  const { store } = await renderSignature();

  await pressButton("Confirm and close");

  expect(await screen.findByText("Sign in the box to continue.")).toBeOnTheScreen();
  expect(await getSigningPayload(store)).toBeUndefined();
});

test("an address that is still being typed receives the report too", async () => {
  const { store } = await renderSignature();
  await pressButton("Add a recipient");
  fireEvent.changeText(screen.getByLabelText("Recipient's e-mail address"), "Kim@Example.com");

  await signAndClose();

  const { delivery } = await getSigningPayload(store);
  expect(delivery.recipients).toEqual(["facilities@example.com", "kim@example.com"]);
});

test("the technician signs, with a reason, if the customer is not available", async () => {
  const { store } = await renderSignature();
  fireEvent.press(await screen.findByRole("switch", { name: "Customer not available" }));
  fireEvent.changeText(await screen.findByLabelText("Why can't the customer sign?"), "Closed");

  await signAndClose();

  const expectedFields = { signer_name: "Sam Rivera", absence_reason: "Closed" };
  expect(await getSigningPayload(store)).toMatchObject(expectedFields);
});

test("a colleague's answer enters the report only on request", async () => {
  const { store } = await renderSignature();
  await screen.findByLabelText("1 Passed");
  const answer = buildSealAnswer("passed", false, { id: "later", answered_at: TEST_TIME });
  await act(() => seedRows(store, { checklist_answers: [answer] }));
  await screen.findByRole("button", { name: "Update report" });
  expect(screen.getByLabelText("0 Defect")).toBeOnTheScreen();

  await pressButton("Update report");

  expect(await screen.findByLabelText("1 Defect")).toBeOnTheScreen();
});

test("an incomplete checklist cannot be signed", async () => {
  await renderSignature({ ...buildSignableVisit(), checklist_answers: [] });

  expect(await screen.findByText("Not ready to sign")).toBeOnTheScreen();
});

test("the signed PDF can be shared offline from the report", async () => {
  const { platform } = await renderSignature();
  await signAndClose();
  await pressButton(/^Report/);

  await pressButton("Share");

  await waitFor(() =>
    expect(platform.share.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: expect.stringMatching(/Harbour Hotel\.pdf$/) }),
    ),
  );
});

test("a billable visit without time warns that no labour is invoiced", async () => {
  await renderSignature({ ...buildSignableVisit(), time_entries: [] });

  expect(await screen.findByText(/no labour is invoiced/)).toBeOnTheScreen();
});
