import type { Routes } from "./core/handlers";

export function createPriceRecords() {
  return {};
}

export const priceRoutes = {} satisfies Routes;
