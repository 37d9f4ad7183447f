import { buildDirectionsUrl, getDistanceMetres, orderByDistance } from "./geography";

test("zero is a valid coordinate", () => {
  expect(getDistanceMetres({ lat: 0, lng: 0 }, { lat: 0, lng: 1 }) / 1000).toBeCloseTo(111.3, 0);
});

test("the distance to a site without coordinates is null", () => {
  expect(getDistanceMetres({ lat: 45, lng: 9 }, { lat: null, lng: null })).toBeNull();
});

test.each([
  ["ios", "https://maps.apple.com/?daddr=45.500000,-9.250000"],
  ["android", "geo:0,0?q=45.500000,-9.250000"],
])("directions on %s prefer coordinates to the address", (operatingSystem, expectedUrl) => {
  const site = { lat: 45.5, lng: -9.25, address: "14 Quay Street" };

  expect(buildDirectionsUrl(site, operatingSystem)).toBe(expectedUrl);
});

test("an address is escaped in a directions link", () => {
  expect(buildDirectionsUrl({ address: "A&B #2" }, "android")).toBe("geo:0,0?q=A%26B%20%232");
});

test("sites along a line are ordered from one end, those without coordinates last", () => {
  const sites = [9.2, null, 9.0, 9.5, 9.1].map((lng) => ({ lat: 45, lng }));

  const orderedSites = orderByDistance(sites, (site) => site);

  expect(orderedSites.map((site) => site.lng)).toEqual([9.5, 9.2, 9.1, 9.0, null]);
});
