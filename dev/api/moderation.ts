import type { Routes } from "./core/handlers";

export function createModerationRecords() {
  return {};
}

export const moderationRoutes = {} satisfies Routes;
