import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Modal, Platform, Text, View } from "react-native";

import { AppModal } from "./AppModal";

jest.useFakeTimers();

function buildModal(name) {
  return (
    <View>
      <AppModal key={name}>
        <Text>{name}</Text>
      </AppModal>
    </View>
  );
}

test("a modal that replaces another waits for its dismissal on iOS only", () => {
  render(buildModal("Menu"));
  fireEvent(screen.UNSAFE_getByType(Modal), "show");

  screen.rerender(buildModal("Confirmation"));
  act(() => jest.advanceTimersByTime(300));
  const isShownDuringDismissal = screen.queryByText("Confirmation") !== null;
  act(() => jest.advanceTimersByTime(100));

  expect(isShownDuringDismissal).toBe(Platform.OS === "android");
  expect(screen.getByText("Confirmation")).toBeOnTheScreen();
});
