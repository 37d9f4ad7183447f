import { fireEventAsync, screen } from "@testing-library/react-native";

/** Waits for the button, presses it and flushes the updates that follow. */
export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole("button", { name }));
}
