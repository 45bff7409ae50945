import type { Offer } from "@api/queries/offers";
import { getStoreNameKey } from "@utils/storeNames";

export type OfferSection = { key: string; storeName: string; data: Offer[] };

/** The stores of `cardStoreNames` come first, in that order. The rest are alphabetical. */
export function groupOffersByStore(offers: Offer[], cardStoreNames: string[]): OfferSection[] {
  const sections = new Map<string, OfferSection>();
  for (const offer of offers) {
    const key = getStoreNameKey(offer.storeName);
    const section = sections.get(key) ?? { key, storeName: offer.storeName, data: [] };
    section.data.push(offer);
    sections.set(key, section);
  }
  const keys = new Set([...cardStoreNames.map(getStoreNameKey), ...[...sections.keys()].sort()]);
  return [...keys].flatMap((key) => sections.get(key) ?? []);
}
