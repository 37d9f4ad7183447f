import { getDateInTimeZone } from "./dates";
import { resolveTimeZone } from "./timeZones";

const { DateTimeFormat } = Intl;

function rejectTimeZone(rejectedName) {
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (options.timeZone === rejectedName) throw new RangeError("Invalid timezone name");
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

test("a supported time zone keeps its name", () => {
  expect(resolveTimeZone("Europe/Kyiv")).toBe("Europe/Kyiv");
});

test("a device that knows only a zone's former name still gives that zone's date", () => {
  rejectTimeZone("Asia/Kolkata");

  expect(getDateInTimeZone("2027-01-11T18:45:00.000Z", "Asia/Kolkata")).toBe("2027-01-12");
});

test("an unsupported time zone resolves to the device's own", () => {
  rejectTimeZone("Africa/Juba");

  expect(resolveTimeZone("Africa/Juba")).toBeUndefined();
});
