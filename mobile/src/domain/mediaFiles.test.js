import { MAX_ATTACHMENT_BYTES } from "../sync/attachmentFiles";
import {
  assertVideoDuration,
  buildRecordedFile,
  formatClipTime,
  getAttachmentKind,
  MAX_VIDEO_SECONDS,
  normalizeMimeType,
  VIDEO_BITS_PER_SECOND,
} from "./mediaFiles";

test.each([
  ["image/heic", "photo"],
  ["image/svg+xml", "document"],
  ["video/quicktime", "video"],
  ["audio/mpeg", "audio"],
  ["application/pdf", "document"],
])("%s is attached as %s", (mimeType, expected) => {
  expect(getAttachmentKind(mimeType)).toBe(expected);
});

test.each([
  ["Audio/WebM; codecs=opus", "audio/webm"],
  ["*/*", "application/octet-stream"],
  [undefined, "application/octet-stream"],
])("the content type %s becomes %s", (mimeType, expected) => {
  expect(normalizeMimeType(mimeType)).toBe(expected);
});

test("a recording that stops just after two minutes is accepted", () => {
  expect(() => assertVideoDuration(120_400)).not.toThrow();
});

test.each([
  [121_000, "video_too_long"],
  [null, "video_unreadable"],
])("a video duration of %s ms is refused with %s", (durationMs, code) => {
  expect(() => assertVideoDuration(durationMs)).toThrow(expect.objectContaining({ code }));
});

test("the longest recording fits the size limit with 256 kbit/s of sound", () => {
  const sizeBytes = ((VIDEO_BITS_PER_SECOND + 256_000) * MAX_VIDEO_SECONDS) / 8;

  expect(sizeBytes).toBeLessThan(MAX_ATTACHMENT_BYTES);
});

test("a recording keeps the container that the recorder chose", () => {
  const file = buildRecordedFile({ uri: "file:///a.MOV", name: "Video", defaultExtension: "mp4" });

  expect(file).toMatchObject({ fileName: "Video.mov", mimeType: "video/quicktime" });
});

test("a clip time has minutes and seconds", () => {
  expect(formatClipTime(65_900)).toBe("1:05");
});
