import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses the button once it shows. Its handler is not awaited: it may wait for a dialog. */
export async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
  });
}
