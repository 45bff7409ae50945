import type { Routes } from "./core/handlers";

export function createCardRecords() {
  return {};
}

export const cardRoutes = {} satisfies Routes;
