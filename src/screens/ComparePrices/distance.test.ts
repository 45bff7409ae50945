import { formatDistance, getDistanceMeters } from "./distance";

test("measures the great-circle distance from Moscow to Saint Petersburg", () => {
  const moscow = { latitude: 55.7558, longitude: 37.6173 };
  const saintPetersburg = { latitude: 59.9343, longitude: 30.3351 };

  expect(getDistanceMeters(moscow, saintPetersburg) / 1000).toBeCloseTo(633, 0);
});

test.each([
  [0, "50 m"],
  [640, "650 m"],
  [980, "1.0 km"],
  [1240, "1.2 km"],
  [9960, "10 km"],
  [633_400, "633 km"],
])("formats %d metres as %s", (meters, expected) => {
  expect(formatDistance(meters).replace("\u00A0", " ")).toBe(expected);
});
