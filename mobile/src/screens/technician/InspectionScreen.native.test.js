import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildInterventionRows, INSPECTION_ID } from "../../../../dev/testing/interventionRows";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { buildSignableVisit } from "../../../../dev/testing/signableVisit";
import { InspectionScreen } from "./InspectionScreen";

test("leaving with a reading that is not a number asks first", async () => {
  const { navigationRef } = await renderScreen(InspectionScreen, {
    params: { inspectionId: INSPECTION_ID },
    rows: buildInterventionRows(),
  });
  fireEvent.changeText(await screen.findByDisplayValue(""), "14..2");

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText(/“14..2” isn't a number/)).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).toBe("UnderTest");
});

test("the main action is Finish once every unit is checked", async () => {
  const rows = buildSignableVisit();

  await renderScreen(InspectionScreen, { params: { inspectionId: rows.inspections[0].id }, rows });

  expect(await screen.findByRole("button", { name: "Finish" })).toBeOnTheScreen();
});
