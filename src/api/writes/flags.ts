import { z } from "zod";

import { queryKeys } from "@api/queryKeys";
import { flagReasonLabels, flagReasons } from "@constants/flagReasons";
import { defineWrite } from "@offline/defineWrite";

const flagTargetSchema = z.object({
  kind: z.enum(["review", "price"]),
  id: z.string(),
  gtin: z.string(),
});

export type FlagTarget = z.infer<typeof flagTargetSchema>;

export const addFlag = defineWrite({
  type: "flag.add",
  payloadSchema: flagTargetSchema.extend({ reason: z.enum(flagReasons) }),
  describe: ({ kind, reason }) => ({
    icon: "flag-outline",
    title: `Report a ${kind}`,
    detail: flagReasonLabels[reason],
  }),
  getRecordKeys: ({ kind, id }) => [`flag:${kind}:${id}`],
  getQueryKeys: ({ gtin }) => [queryKeys.product(gtin)],
  send: ({ kind, id, reason }, { api }) =>
    kind === "review"
      ? api.post("/reviews/{reviewId}/flags", {
          params: { path: { reviewId: id } },
          body: { reason },
        })
      : api.post("/prices/{priceId}/flags", {
          params: { path: { priceId: id } },
          body: { reason },
        }),
});
