import { z } from "zod";

import { queryKeys } from "@api/queryKeys";
import { defineWrite } from "@offline/defineWrite";

export const setOfferSaved = defineWrite({
  type: "offer.setSaved",
  payloadSchema: z.object({ offerId: z.string(), title: z.string(), isSaved: z.boolean() }),
  describe: ({ title, isSaved }) => ({
    icon: "bookmark-outline",
    title: isSaved ? "Save coupon" : "Remove saved coupon",
    detail: title,
  }),
  getRecordKeys: ({ offerId }) => [`savedOffer:${offerId}`],
  getQueryKeys: () => [queryKeys.account("savedOffers")],
  send: ({ offerId, isSaved }, { api }) => {
    const options = { params: { path: { offerId } } };
    return isSaved
      ? api.put("/me/saved-offers/{offerId}", options)
      : api.delete("/me/saved-offers/{offerId}", options);
  },
});
