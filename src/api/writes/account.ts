import { z } from "zod";

import { queryKeys } from "@api/queryKeys";
import { defineWrite } from "@offline/defineWrite";

export const saveDisplayName = defineWrite({
  type: "account.saveDisplayName",
  payloadSchema: z.object({ displayName: z.string() }),
  describe: ({ displayName }) => ({
    icon: "account-edit-outline",
    title: "Change display name",
    detail: displayName,
  }),
  getRecordKeys: () => ["account:displayName"],
  getQueryKeys: () => [queryKeys.account("profile"), queryKeys.products],
  send: (body, { api }) => api.patch("/me", { body }),
});

export const saveHomeRegion = defineWrite({
  type: "account.saveHomeRegion",
  payloadSchema: z.object({ region: z.string(), regionName: z.string() }),
  describe: ({ regionName }) => ({
    icon: "map-marker-outline",
    title: "Change home region",
    detail: regionName,
  }),
  getRecordKeys: () => ["account:region"],
  getQueryKeys: () => [queryKeys.account("profile"), queryKeys.account("receipts")],
  send: ({ region }, { api }) => api.patch("/me", { body: { region } }),
});
