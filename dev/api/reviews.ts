import type { Routes } from "./core/handlers";

export function createReviewRecords() {
  return {};
}

export const reviewRoutes = {} satisfies Routes;
