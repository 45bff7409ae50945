import type { Routes } from "./core/handlers";

export function createReceiptRecords() {
  return {};
}

export const receiptRoutes = {} satisfies Routes;
