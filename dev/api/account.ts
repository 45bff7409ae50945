import type { Routes } from "./core/handlers";

export function createAccountRecords() {
  return {};
}

export const accountRoutes = {} satisfies Routes;
