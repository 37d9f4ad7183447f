import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { pressButton } from "../../../../dev/testing/pressButton";
import { UiProvider } from "../../context/UiProvider";
import { Screen } from "../common";
import { buildFieldRules, FormScreen, FormSelectField, FormTextField } from ".";

const Stack = createNativeStackNavigator();
const KIND_OPTIONS = Array.from({ length: 30 }, (_, index) => ({
  value: index,
  label: `Kind ${index}`,
}));

function ExampleForm({ navigation, saveValues }) {
  const form = useForm({ defaultValues: { name: "", kind: null } });

  async function saveAndGoBack(values) {
    await saveValues(values);
    navigation.goBack();
  }

  return (
    <FormScreen title="New site" hasSyncBadge={false} form={form} onSubmit={saveAndGoBack}>
      <FormTextField name="name" label="Name" rules={buildFieldRules({ required: true })} />
      <FormSelectField name="kind" label="Kind" options={KIND_OPTIONS} />
    </FormScreen>
  );
}

function renderForm(saveValues = jest.fn()) {
  render(
    <UiProvider platform={{}}>
      <NavigationContainer initialState={{ routes: [{ name: "List" }, { name: "Form" }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List">
            {() => <Screen title="Sites" hasSyncBadge={false} />}
          </Stack.Screen>
          <Stack.Screen name="Form">
            {(props) => <ExampleForm {...props} saveValues={saveValues} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </UiProvider>,
  );
}

function typeName(name) {
  fireEvent.changeText(screen.getByLabelText("Name"), name);
}

test("a missing required field shows its error", async () => {
  renderForm();

  await pressButton("Save");

  expect(await screen.findByText("Fill this in to continue.")).toBeOnTheScreen();
});

test("saving leaves the form without asking to discard", async () => {
  renderForm();
  typeName("Depot");

  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Sites" })).toBeOnTheScreen();
});

test("a failed save shows an error and keeps the input", async () => {
  renderForm(jest.fn().mockRejectedValue(new Error("disk full")));
  typeName("Depot");

  await pressButton("Save");

  expect(await screen.findByText("Something went wrong. Please try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Depot");
});

test("choosing to keep editing keeps the typed text", async () => {
  renderForm();
  typeName("Depot");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Depot");
});

test("choosing to discard leaves the form", async () => {
  renderForm();
  typeName("Depot");

  await pressButton("Back");
  await pressButton("Discard");

  expect(await screen.findByRole("heading", { name: "Sites" })).toBeOnTheScreen();
});

test("an option found by search becomes the select's value", async () => {
  renderForm();
  await pressButton("Kind");

  fireEvent.changeText(screen.getByLabelText("Search"), "kind 27");
  fireEvent.press(await screen.findByRole("radio", { name: /Kind 27/ }));

  expect(screen.getByRole("button", { name: "Kind" })).toHaveAccessibilityValue({
    text: "Kind 27",
  });
});
