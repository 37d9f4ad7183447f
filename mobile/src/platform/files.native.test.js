import { File, Paths, UploadType } from "expo-file-system";
import { Platform } from "react-native";

import { files } from "./files";

const ABC_DESCRIPTION = {
  sizeBytes: 3,
  sha256: "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
};
const FILE_URL = "https://roundbook.example.com/attachments/1";

afterEach(() => jest.restoreAllMocks());

test("importFile copies into a new directory and returns the size and hash", async () => {
  const source = new File(Paths.cache, "capture.jpg");
  source.write("abc");

  const description = await files.importFile(source.uri, "user-1/photos/1.jpg");

  expect(description).toEqual(ABC_DESCRIPTION);
  expect(await files.readBase64("user-1/photos/1.jpg")).toBe("YWJj");
});

test("writeText replaces an existing file", async () => {
  await files.writeText("user-2/signature.svg", "a longer first version");

  expect(await files.writeText("user-2/signature.svg", "abc")).toEqual(ABC_DESCRIPTION);
});

test("deleteDirectory removes the files inside it", async () => {
  await files.writeText("user-3/note.txt", "abc");

  await files.deleteDirectory("user-3");

  expect(await files.exists("user-3/note.txt")).toBe(false);
});

test("deleteFile accepts a missing file", async () => {
  await expect(files.deleteFile("missing.txt")).resolves.toBeUndefined();
});

test("upload sends a multipart form and resolves with an error status", async () => {
  const upload = jest
    .spyOn(File.prototype, "upload")
    .mockResolvedValue({ status: 413, body: "{}" });

  const response = await files.upload({ url: FILE_URL, path: "1.jpg", fields: { id: "1" } });

  expect(response).toEqual({ status: 413, body: "{}" });
  expect(upload.mock.calls[0][1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    parameters: { id: "1" },
  });
});

test("download stores the response at the path", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (url, file) => file.write("abc"));

  await files.download({ url: FILE_URL, path: "user-4/plan.png" });

  expect(await files.readBase64("user-4/plan.png")).toBe("YWJj");
});

test("download rejects with the HTTP status", async () => {
  const reason = Platform.select({ ios: "status 404", android: "status: 404" });
  const error = new Error(`Unable to download a file: response has ${reason}`);
  jest.spyOn(File, "downloadFileAsync").mockRejectedValue(error);

  await expect(files.download({ url: FILE_URL, path: "1.png" })).rejects.toHaveProperty(
    "status",
    404,
  );
});

test("an interrupted download leaves no file", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (url, file) => {
    file.write("a");
    throw new Error("Connection reset");
  });

  await expect(files.download({ url: FILE_URL, path: "2.png" })).rejects.toThrow(
    "Connection reset",
  );

  expect(await files.exists("2.png")).toBe(false);
});
