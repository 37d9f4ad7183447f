import "../../../dev/jest/setupNativeAdapterMocks";

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as BackgroundTask from "expo-background-task";
import { File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { printToFileAsync } from "expo-print";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import * as Passkeys from "react-native-passkeys";

import { backgroundTask } from "./backgroundTask";
import { datePicker } from "./datePicker";
import { documents } from "./documents";
import { FileViewer } from "./FileViewer";
import { passkeys } from "./passkeys";
import { print } from "./print";
import { secureStore } from "./secureStore";
import { share } from "./share";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

function createStoredPdf(fileName = "Report 12.pdf") {
  const file = new File(Paths.document, "attachment-id");
  file.write("%PDF");
  return { uri: file.uri, mimeType: "application/pdf", fileName };
}

beforeEach(() => jest.clearAllMocks());

test("secrets stay readable while the phone is locked", async () => {
  await secureStore.setItem("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("the registered background task runs the sync", async () => {
  const runSync = jest.fn();
  await backgroundTask.register(runSync);
  const [taskName, runTask] = TaskManager.defineTask.mock.calls[0];

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(runSync).toHaveBeenCalledTimes(1);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, expect.anything());
});

test("createPdf prints on A4", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///1.pdf", numberOfPages: 2 });

  expect(await print.createPdf("<p>Report</p>")).toEqual({ uri: "file:///1.pdf", pageCount: 2 });
  expect(printToFileAsync.mock.calls[0][0]).toMatchObject({ width: 595, height: 842 });
});

test("a shared file carries its display name without path separators", async () => {
  await share.shareFile(createStoredPdf("Invoice 2027/14.pdf"));

  const [sharedUri] = shareAsync.mock.calls[0];
  expect(decodeURIComponent(sharedUri)).toMatch(/\/shared\/Invoice 2027-14\.pdf$/);
});

test("a dismissed passkey prompt resolves with null", async () => {
  Passkeys.get.mockRejectedValue(
    Platform.select({
      ios: { code: "ERR_USER_CANCELLED", message: "The operation couldn't be completed." },
      android: { code: "Passkey Get", message: "UserCancelled" },
    }),
  );

  expect(await passkeys.getCredential({ challenge: "AA" })).toBeNull();
});

test("any other passkey error is passed on", async () => {
  Passkeys.create.mockRejectedValue(new Error("NotConfigured"));

  await expect(passkeys.createCredential({ challenge: "AA" })).rejects.toThrow("NotConfigured");
});

if (Platform.OS === "ios") {
  test("openFile shows the file in a sheet until Done is pressed", async () => {
    render(<FileViewer />);
    await act(() => documents.openFile(createStoredPdf()));
    expect(screen.getByText("Report 12.pdf")).toBeOnTheScreen();

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(screen.queryByText("Report 12.pdf")).toBeNull();
  });

  test("the date picker confirms the picked day as a string", () => {
    const onConfirm = jest.fn();
    render(<datePicker.DatePicker mode="date" value="2027-03-01" onConfirm={onConfirm} />);

    fireEvent(screen.getByTestId("date-picker"), "valueChange", {}, new Date(2027, 2, 31, 23, 30));
    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onConfirm).toHaveBeenCalledWith("2027-03-31");
  });
}

if (Platform.OS === "android") {
  test("openFile lets another app read the file", async () => {
    await documents.openFile(createStoredPdf());

    expect(startActivityAsync).toHaveBeenCalledWith(
      "android.intent.action.VIEW",
      expect.objectContaining({ type: "application/pdf", flags: 1 }),
    );
  });

  test("openFile offers the share sheet when no app opens the file", async () => {
    startActivityAsync.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));

    await documents.openFile(createStoredPdf());

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test("the time picker confirms the picked time as a string", () => {
    const onConfirm = jest.fn();
    render(<datePicker.DatePicker mode="time" value="08:00" onConfirm={onConfirm} />);

    DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date(2027, 2, 31, 9, 5));

    expect(onConfirm).toHaveBeenCalledWith("09:05");
  });

  test("a new callback does not reopen the date dialog", () => {
    render(<datePicker.DatePicker mode="date" value={null} onConfirm={jest.fn()} />);

    screen.rerender(<datePicker.DatePicker mode="date" value={null} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}

test("a shared file's name has no brackets, which Android refuses in a URI", async () => {
  await share.shareFile(createStoredPdf("Manual [v2].pdf"));

  const [sharedUri] = shareAsync.mock.calls[0];
  expect(decodeURIComponent(sharedUri)).toMatch(/\/shared\/Manual -v2-\.pdf$/);
});

test("a PDF does not follow the phone's font size", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///1.pdf", numberOfPages: 1 });

  await print.createPdf("<p>Report</p>");

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});
