import { parseCoordinates } from "./coordinateText";

test.each([
  ["45.4642, 9.19", { lat: 45.4642, lng: 9.19 }],
  [" -33.86 151.2 ", { lat: -33.86, lng: 151.2 }],
  ["45,46", null],
  ["45,46, 9,19", null],
  ["91.0, 9.19", null],
  ["45.0, 181", null],
  ["14 Quay Street", null],
])("%j parses to %j", (text, expectedLocation) => {
  expect(parseCoordinates(text)).toEqual(expectedLocation);
});
