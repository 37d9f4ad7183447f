import { buildStopDraft, diffRoundDrafts, isWindowValid } from "./roundDrafts";

const hotelStop = { ...buildStopDraft("hotel-stop", "hotel"), window_start: "08:00" };
const depotStop = buildStopDraft("depot-stop", "depot");
const clinicStop = buildStopDraft("clinic-stop", "clinic");
const baseDraft = {
  date: "2027-01-11",
  name: null,
  technician_ids: ["sam"],
  stops: [hotelStop, depotStop],
};

function diffWith(values) {
  return diffRoundDrafts(baseDraft, { ...baseDraft, ...values });
}

test("an unchanged draft has an empty diff", () => {
  expect(diffWith({ technician_ids: ["sam"] })).toEqual({});
});

test("moving a round sends only its date", () => {
  expect(diffWith({ date: "2027-01-12" })).toEqual({ date: "2027-01-12" });
});

test("appending a stop sends no order", () => {
  expect(diffWith({ stops: [hotelStop, depotStop, clinicStop] })).toEqual({
    added_stops: [clinicStop],
  });
});

test("removing a stop sends no order", () => {
  expect(diffWith({ stops: [depotStop] })).toEqual({ removed_stop_ids: ["hotel-stop"] });
});

test("reordering sends every stop id", () => {
  expect(diffWith({ stops: [depotStop, hotelStop] })).toEqual({
    stop_order: ["depot-stop", "hotel-stop"],
  });
});

test("changing one end of a window sends both ends", () => {
  expect(diffWith({ stops: [{ ...hotelStop, window_end: "10:00" }, depotStop] })).toEqual({
    updated_stops: [{ id: "hotel-stop", window_start: "08:00", window_end: "10:00" }],
  });
});

test.each([
  ["08:00", "10:00", true],
  ["08:00", null, true],
  [null, "10:00", true],
  ["10:00", "10:00", false],
  ["10:00", "08:00", false],
])("the window from %s to %s has validity %s", (window_start, window_end, expected) => {
  expect(isWindowValid({ window_start, window_end })).toBe(expected);
});
