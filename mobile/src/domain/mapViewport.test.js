import fc from "fast-check";

import { fitViewport, getLocationOffset, getOffsetLocation, STREET_ZOOM } from "./mapViewport";

const SIZE = { width: 354, height: 500 };
const locationArbitrary = fc.record({
  lat: fc.double({ min: -60, max: 70, noNaN: true }),
  lng: fc.double({ min: -100, max: 100, noNaN: true }),
});

test("a fitted viewport contains every location", () => {
  fc.assert(
    fc.property(fc.array(locationArbitrary, { minLength: 1 }), (locations) => {
      const viewport = fitViewport(locations, SIZE);
      return locations
        .map((location) => getLocationOffset(viewport, location))
        .every(({ x, y }) => Math.abs(x) < SIZE.width / 2 && Math.abs(y) < SIZE.height / 2);
    }),
    { seed: 1 },
  );
});

test("a single location is shown at street zoom", () => {
  expect(fitViewport([{ lat: 45, lng: 9 }], SIZE).zoom).toBe(STREET_ZOOM);
});

test("the offset of a location converts back to that location", () => {
  const viewport = fitViewport([{ lat: 45, lng: 9 }], SIZE);

  const offset = getLocationOffset(viewport, { lat: 45.001, lng: 8.999 });

  expect(getOffsetLocation(viewport, offset)).toEqual({
    lat: expect.closeTo(45.001, 8),
    lng: expect.closeTo(8.999, 8),
  });
});
