import type { Routes } from "./core/handlers";

export function createOfferRecords() {
  return {};
}

export const offerRoutes = {} satisfies Routes;
