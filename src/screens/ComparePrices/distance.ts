import type { Coordinates } from "@device/types";

const EARTH_RADIUS_METERS = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns `650 m`, `1.2 km` or `634 km`. A phone's fix is not precise below 50 m. */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(Math.round(meters / 50), 1) * 50;
  if (roundedMeters < 1000) return `${roundedMeters}\u00A0m`;
  const kilometers = meters / 1000;
  return `${kilometers.toFixed(kilometers < 9.95 ? 1 : 0)}\u00A0km`;
}
