import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, Appearance, BackHandler, Dimensions, Platform } from "react-native";

import { renderScreen } from "../../../../dev/testing/renderScreen";
import { UiProvider } from "../../context/UiProvider";
import { useIsTablet } from "../../hooks/useIsTablet";
import { NumberField, TextField } from "../forms";
import { Button, CardList, Screen, Text } from ".";

const isAndroid = Platform.OS === "android";

function renderInUi(element, themePreference) {
  const wrapper = ({ children }) => (
    <UiProvider platform={{}} themePreference={themePreference}>
      {children}
    </UiProvider>
  );
  return render(element, { wrapper });
}

function SteppedScreen() {
  const [step, setStep] = useState(1);
  return (
    <Screen title={`Step ${step}`} onBack={step === 2 ? () => setStep(1) : undefined}>
      <Button label="Next" onPress={() => setStep(2)} />
    </Screen>
  );
}

function buildList(names) {
  return (
    <CardList items={names} getKey={(name) => name} renderItem={(name) => <Text>{name}</Text>} />
  );
}

function DeviceKind() {
  return <Text>{useIsTablet() ? "Tablet" : "Phone"}</Text>;
}

test("a list ignores the late layout event of a removed row", async () => {
  renderInUi(buildList(["A", "B", "C"]));
  await screen.findByText("C");
  const { onLayout } = screen.getAllByTestId("list-cell").at(-1).props;

  screen.rerender(buildList(["A"]));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } })).not.toThrow();
});

test("Android's back button does what the header's back button does", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await renderScreen(SteppedScreen);
  fireEvent.press(screen.getByRole("button", { name: "Next" }));
  const handlers = addEventListener.mock.calls.map(([, handler]) => handler);

  // Android calls the newest handler first, and stops at one that returns true.
  act(() => void handlers.findLast((handler) => handler()));

  expect(screen.getByText(isAndroid ? "Step 1" : "Previous screen")).toBeOnTheScreen();
});

test("a signed number gets a keypad with a minus key", () => {
  renderInUi(<NumberField isSigned label="Temperature" />);

  expect(screen.getByLabelText("Temperature")).toHaveProp(
    "keyboardType",
    isAndroid ? "numeric" : "numbers-and-punctuation",
  );
});

test("a field's error is announced to screen readers", () => {
  renderInUi(<TextField label="Name" error="Required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Name · Required");
});

test("the chosen theme also applies to native controls", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  renderInUi(null, "dark");

  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

test("a phone in landscape keeps the phone layout", () => {
  Dimensions.set({ window: { width: 932, height: 430, scale: 3, fontScale: 1 } });

  renderInUi(<DeviceKind />);

  expect(screen.getByText("Phone")).toBeOnTheScreen();
});
