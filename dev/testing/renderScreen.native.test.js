import { act, fireEvent, screen } from "@testing-library/react-native";
import { Button } from "react-native";

import { useRow } from "../../mobile/src/queries/storeQuery";
import { renderScreen } from "./renderScreen";
import { seedRows } from "./testStore";

const SITE = { id: "site-1", name: "Harbour Hotel" };

function SiteNameScreen({ navigation, route }) {
  const { data: site } = useRow("sites", route.params.siteId);
  return site ? (
    <Button title={site.name} onPress={() => navigation.navigate("SiteForm", route.params)} />
  ) : null;
}

function renderSiteName() {
  return renderScreen(SiteNameScreen, { params: { siteId: SITE.id }, rows: { sites: [SITE] } });
}

test("a rendered screen follows changes to the store", async () => {
  const { store } = await renderSiteName();

  await act(() => seedRows(store, { sites: [{ ...SITE, name: "Harbour Suites" }] }));

  expect(await screen.findByText("Harbour Suites", { exact: false })).toBeOnTheScreen();
});

test("a navigation to an unregistered route is recorded", async () => {
  const { requestedRoutes } = await renderSiteName();

  fireEvent.press(await screen.findByRole("button"));

  expect(requestedRoutes).toEqual([{ name: "SiteForm", params: { siteId: SITE.id } }]);
});
