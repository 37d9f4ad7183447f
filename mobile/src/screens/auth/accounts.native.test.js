import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../../dev/testing/pressButton";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { createTestStore, listOutboxEntries } from "../../../../dev/testing/testStore";
import { updateProfile } from "../../actions/members";
import { ApiError } from "../../services/api";
import { SettingsScreen } from "../common/SettingsScreen";
import { MembersScreen } from "../office/MembersScreen";
import { OrganisationSettingsScreen } from "../office/OrganisationSettingsScreen";
import { SignInScreen } from "./SignInScreen";

const CODE_ISSUED = { data: { retry_after_seconds: 30 } };
const ADMIN = { role: "admin" };
const COLLEAGUE = {
  id: "colleague",
  name: "Alex Kim",
  email: "alex@example.com",
  role: "technician",
  active: true,
};

async function requestCode(post) {
  const options = { session: { user: null }, sessionController: { api: { post } } };
  const result = await renderScreen(SignInScreen, options);
  fireEvent.changeText(screen.getByLabelText("Work e-mail"), "sam@example.com");
  await pressButton("Send me a code");
  return result;
}

describe("sign-in", () => {
  afterEach(() => jest.restoreAllMocks());

  test("an unreachable server offers a retry", async () => {
    const networkError = new ApiError({ code: "network_error", message: "Network Error" });
    await requestCode(jest.fn().mockRejectedValueOnce(networkError).mockResolvedValue(CODE_ISSUED));

    await screen.findByText("Can't reach the server");
    await pressButton("Try again");

    expect(await screen.findByText("Check your mail")).toBeTruthy();
  });

  test("a refused code says how many tries are left", async () => {
    const details = { remaining_attempt_count: 4 };
    const refusal = new ApiError({ code: "sign_in_code_incorrect", message: "", details }, 401);
    await requestCode(jest.fn().mockResolvedValueOnce(CODE_ISSUED).mockRejectedValue(refusal));

    fireEvent.changeText(await screen.findByLabelText("Six-digit code"), "123456");

    expect(await screen.findByText("That code is not right. Tries left: 4.")).toBeTruthy();
  });

  test("a code typed in Arabic-Indic digits is sent as ASCII", async () => {
    const post = jest.fn().mockResolvedValue(CODE_ISSUED);
    await requestCode(post);

    fireEvent.changeText(await screen.findByLabelText("Six-digit code"), "١٢٣ ٤٥٦");

    const expectedBody = { email: "sam@example.com", code: "123456" };
    await waitFor(() => expect(post).toHaveBeenLastCalledWith("/auth/sessions", expectedBody));
  });

  test("a new code is offered only after 30 seconds", async () => {
    await requestCode(jest.fn().mockResolvedValue(CODE_ISSUED));
    await screen.findByText(/New code in/);
    expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();

    const getRealTime = Date.now;
    jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + 30_000);

    expect(await screen.findByRole("button", { name: "Send a new code" })).toBeEnabled();
  });
});

test("sign-out warns about unsent work", async () => {
  const store = await createTestStore();
  await updateProfile(store, { name: "Samir" });
  await renderScreen(SettingsScreen, { store });

  await pressButton("Sign out");

  expect(await screen.findByText("Some work is not sent yet")).toBeTruthy();
});

test("an admin changes a member's role", async () => {
  const { store } = await renderScreen(MembersScreen, {
    user: ADMIN,
    rows: { users: [COLLEAGUE] },
  });

  fireEvent.press(await screen.findByText("Alex Kim"));
  fireEvent.press(await screen.findByText("Dispatcher"));
  await pressButton("Change role");

  await screen.findByText("Role changed");
  expect(await listOutboxEntries(store)).toMatchObject([
    { rowId: COLLEAGUE.id, payload: { role: "dispatcher" } },
  ]);
});

test("an ambiguous labour rate is refused at its field", async () => {
  await renderScreen(OrganisationSettingsScreen, { user: ADMIN });

  fireEvent.changeText(screen.getByLabelText("Labour rate per hour"), "1.005");
  await pressButton("Save");

  expect(await screen.findByText("Enter an amount such as 40.00.")).toBeTruthy();
});
