import type { StorePrice } from "@api/queries/prices";
import type { Coordinates } from "@device/types";
import { formatRelativeDate } from "@utils/dates";
import { joinDetails } from "@utils/text";

import { formatDistance, getDistanceMeters } from "./distance";

const SOURCE_LABELS = { feed: "Store feed", user: "Shopper" };

/** Returns `Today · Store feed · 650 m`. The distance needs `origin` and the store's position. */
export function describePrice(
  price: StorePrice,
  origin: Coordinates | null,
  today: string,
): string {
  const { lat: latitude, lng: longitude } = price.store;
  const hasDistance = origin !== null && latitude !== null && longitude !== null;
  // A price may be dated in a time zone that is ahead of the phone's.
  const isAhead = price.observedAt > today;
  return joinDetails(
    isAhead ? "Today" : formatRelativeDate(price.observedAt, today),
    price.isOwn ? "You" : SOURCE_LABELS[price.source],
    hasDistance && formatDistance(getDistanceMeters(origin, { latitude, longitude })),
  );
}

/** Returns `Cheapest · 17% below average`, or `Cheapest` if the saving rounds to nothing. */
export function describeCheapest(amountMinor: number, averageMinor: number | null): string {
  const percent = averageMinor
    ? Math.round(((averageMinor - amountMinor) * 100) / averageMinor)
    : 0;
  return joinDetails("Cheapest", percent > 0 && `${percent}% below average`);
}
