import type { Routes } from "./core/handlers";

export function createProductRecords() {
  return {};
}

export const productRoutes = {} satisfies Routes;
