import { addDays } from "date-fns";

import type { Schemas } from "@api/types";
import { formatIsoDate } from "@utils/dates";

import type { Routes } from "./core/handlers";
import { paginateItems, requireRecord } from "./core/responses";
import { SAMPLE_USERS } from "./users";

type Offer = Schemas["OfferDetail"];

const SAVED_OFFERS_CHANGED = {
  name: "accountChanged",
  topic: "savedOffers",
  notice: null,
} as const;

/** The offer's id is `offer-<title>`. */
export function createOffer(
  title: string,
  remainingDays: number,
  fields: Partial<Offer> = {},
): Offer {
  return {
    id: `offer-${title}`,
    storeName: "Greenmart",
    title,
    code: null,
    url: null,
    validUntil: formatIsoDate(addDays(new Date(), remainingDays)),
    active: true,
    ...fields,
  };
}

export function createOfferRecords() {
  const url = "https://example.com/offer";
  const savedOffer = createOffer("15% off fruit and vegetables", 21, { code: "FRESH15", url });
  const offers = [
    savedOffer,
    createOffer("Free delivery over 1,500 ₽", 1, { url }),
    createOffer("300 ₽ off your first order", 49, { storeName: "Cornerly", code: "HELLO300", url }),
    createOffer("Half price on ice cream", 9, { storeName: "Fairday", active: false }),
    createOffer("Double points at the weekend", -3, { storeName: "Dom Market", code: "DOUBLE" }),
  ];
  return { offers, savedOffers: [{ userId: SAMPLE_USERS.member.id, offerId: savedOffer.id }] };
}

function requireOffer(offers: Offer[], offerId: string): Offer {
  return requireRecord(
    offers.find(({ id }) => id === offerId),
    "offer_not_found",
  );
}

export const offerRoutes = {
  // Expired offers stay in the answer, as they do in a list that was cached days ago.
  "GET /offers": ({ records }) => ({ items: records.offers.filter(({ active }) => active) }),

  "GET /me/saved-offers": ({ records, requireUser }) => {
    const userId = requireUser().id;
    const ownRecords = records.savedOffers.filter((saved) => saved.userId === userId);
    return { offerIds: ownRecords.map(({ offerId }) => offerId) };
  },

  "PUT /me/saved-offers/{offerId}": ({ records, path, requireUser, emitEvent }) => {
    records.savedOffers.push({ userId: requireUser().id, offerId: path.offerId });
    emitEvent(SAVED_OFFERS_CHANGED);
  },

  "DELETE /me/saved-offers/{offerId}": ({ records, path, requireUser, emitEvent }) => {
    const userId = requireUser().id;
    records.savedOffers = records.savedOffers.filter(
      (saved) => saved.userId !== userId || saved.offerId !== path.offerId,
    );
    emitEvent(SAVED_OFFERS_CHANGED);
  },

  "GET /moderation/offers": ({ records, query }) => paginateItems(records.offers, query.page),

  "GET /moderation/offers/{offerId}": ({ records, path }) =>
    requireOffer(records.offers, path.offerId),

  "PUT /moderation/offers/{offerId}": ({ records, path, body, emitEvent }) => {
    const offer = createOffer(body.title, 0, { ...body, id: path.offerId });
    records.offers = [offer, ...records.offers.filter(({ id }) => id !== offer.id)];
    emitEvent({ name: "offersChanged" });
    return offer;
  },

  "PATCH /moderation/offers/{offerId}": ({ records, path, body, emitEvent }) => {
    const offer = Object.assign(requireOffer(records.offers, path.offerId), body);
    emitEvent({ name: "offersChanged" });
    return offer;
  },
} satisfies Routes;
