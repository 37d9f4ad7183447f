import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import times from "lodash/times";

import {
  buildAnswer,
  buildEquipment,
  buildIntervention,
  buildInterventionRows,
  INSPECTION_ID,
  INTERVENTION_ID,
} from "../../../../dev/testing/interventionRows";
import { pressButton } from "../../../../dev/testing/pressButton";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { settleEntries } from "../../../../dev/testing/settleEntries";
import { createTestStore, listOutboxEntries, seedRows } from "../../../../dev/testing/testStore";
import * as equipmentRules from "../../domain/equipment";
import { buildInspection } from "../../domain/inspections";
import { InspectionScreen } from "./InspectionScreen";
import { InterventionScreen } from "./InterventionScreen";
import * as answerText from "./inspection/useAnswerText";

jest.mock("expo-image-picker");

function renderIntervention({ rows, tab } = {}) {
  return renderScreen(InterventionScreen, {
    params: { interventionId: INTERVENTION_ID, tab },
    rows: buildInterventionRows(rows),
    screens: { Inspection: InspectionScreen },
  });
}

function renderInspection(rows) {
  return renderScreen(InspectionScreen, {
    params: { inspectionId: INSPECTION_ID },
    rows: buildInterventionRows(rows),
  });
}

async function expectPayloads(store, expectedPayloads) {
  await waitFor(async () =>
    expect((await listOutboxEntries(store)).map(({ payload }) => payload)).toMatchObject(
      expectedPayloads,
    ),
  );
}

test("Sign & close opens the first missing item and says why", async () => {
  await renderIntervention();

  await pressButton("Sign & close");

  expect(await screen.findByText("“Seal intact” needs an answer.")).toBeOnTheScreen();
  expect(screen.getAllByText("Required")).toHaveLength(2);
});

test("Sign & close opens the signature when nothing blocks it", async () => {
  const { requestedRoutes } = await renderIntervention({ rows: { inspections: [] } });

  await pressButton("Sign & close");

  await waitFor(() =>
    expect(requestedRoutes).toEqual([
      { name: "Signature", params: { interventionId: INTERVENTION_ID } },
    ]),
  );
});

test("Sign & close asks to settle a notes conflict first", async () => {
  const store = await createTestStore({ rows: buildInterventionRows({ inspections: [] }) });
  await store.enqueueUpdate("interventions", INTERVENTION_ID, { notes: "Gate 4" });
  await settleEntries(store, { status: "conflict", error: { code: "notes_conflict" } });
  const { requestedRoutes } = await renderScreen(InterventionScreen, {
    store,
    params: { interventionId: INTERVENTION_ID },
  });

  await pressButton("Sign & close");

  await waitFor(() =>
    expect(requestedRoutes).toMatchObject([{ name: "Intervention", params: { tab: "notes" } }]),
  );
});

test("typed notes outlast an incoming change and are saved on leaving", async () => {
  const { store, navigationRef } = await renderIntervention({ tab: "notes" });
  fireEvent.changeText(await screen.findByLabelText("Notes for the report"), "Gate 4");
  const changedRow = buildIntervention({
    notes: "Lift out",
    version: 1,
    status: "awaiting_signature",
  });
  await act(() => seedRows(store, { interventions: [changedRow] }));
  await screen.findByText("Awaiting signature");

  act(() => navigationRef.goBack());

  await expectPayloads(store, [{ notes: "Gate 4", base_text: "" }]);
});

test("a reading that is not a number is refused at its field", async () => {
  const { store } = await renderInspection();
  fireEvent.changeText(await screen.findByDisplayValue(""), "1,2,3");

  fireEvent(screen.getByDisplayValue("1,2,3"), "blur");

  expect(await screen.findByText(/Enter a number/)).toBeOnTheScreen();
  await expectPayloads(store, []);
});

test("an answer renders only its own item again", async () => {
  const { store } = await renderInspection();
  await screen.findByText("Pressure");
  const useAnswerTextSpy = jest.spyOn(answerText, "useAnswerText");

  await act(() => seedRows(store, { checklist_answers: [buildAnswer("seal", false)] }));

  await screen.findByText("Counts as a defect.");
  expect(new Set(useAnswerTextSpy.mock.calls.map(([item]) => item.key))).toEqual(new Set(["seal"]));
});

test("an answer renders only its own row of 80 units again", async () => {
  const equipment = ["powder", ...times(79, (index) => `unit-${index}`)].map((id, index) =>
    buildEquipment(id, { sort_index: index }),
  );
  const inspections = equipment.map(({ id }) =>
    buildInspection({
      interventionId: INTERVENTION_ID,
      equipmentId: id,
      checklistVersionId: "version",
    }),
  );
  const { store } = await renderIntervention({ rows: { equipment, inspections } });
  await screen.findByText(/0 of 80/);
  const getIdentifierSpy = jest.spyOn(equipmentRules, "getEquipmentIdentifier");

  await act(() => seedRows(store, { checklist_answers: [buildAnswer("seal", true)] }));

  await screen.findByText(/1 of 4/);
  expect(getIdentifierSpy.mock.calls.map(([unit]) => unit.id)).toEqual(["powder"]);
});

test("a denied camera is explained, with the way to the settings", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });
  await renderInspection();

  await pressButton("Take photo");

  expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

describe("a closed intervention", () => {
  const signedAnswer = buildAnswer("seal", true);
  const closedRows = {
    interventions: [buildIntervention({ status: "closed" })],
    checklist_answers: [signedAnswer, buildAnswer("pressure", 14)],
    reports: [{ id: "report", intervention_id: INTERVENTION_ID, signer_name: "Robin" }],
    report_contents: [
      { id: "report", content: { inspections: [{ id: INSPECTION_ID, answers: [signedAnswer] }] } },
    ],
  };

  test("has no controls for its answers", async () => {
    await renderInspection(closedRows);

    expect(await screen.findByText("14 bar")).toBeOnTheScreen();
    expect(screen.queryAllByRole("radio")).toEqual([]);
  });

  test("marks the answer that its report lacks", async () => {
    await renderInspection(closedRows);

    const card = within(await screen.findByLabelText("Pressure"));

    expect(await card.findByText("This answer is not in the signed report.")).toBeOnTheScreen();
  });

  test("marks the unit that its report lacks", async () => {
    await renderIntervention({ rows: closedRows });

    const row = within(await screen.findByRole("button", { name: /Foam 9 l/ }));

    expect(await row.findByText("Not in the report")).toBeOnTheScreen();
  });
});
