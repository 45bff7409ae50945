import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import type { Schemas } from "@api/types";
import { setOfferSaved } from "@api/writes/offers";
import { usePendingWrites } from "@hooks/usePendingWrites";
import { useServerApi } from "@hooks/useServerApi";
import { useSession } from "@hooks/useSession";
import { useToday } from "@hooks/useToday";
import { formatIsoDate } from "@utils/dates";
import { removeDuplicates } from "@utils/removeDuplicates";
import { getStoreNameKey } from "@utils/storeNames";

export type Offer = Schemas["OfferDetail"];

const offerKeys = {
  // The date is not part of the key, so that yesterday's list still serves offline.
  valid: [...queryKeys.offers, "valid"] as const,
  all: [...queryKeys.offers, "all"] as const,
  detail: (offerId: string) => [...queryKeys.offers, "detail", offerId] as const,
};

/** `offers` holds those valid on the phone's date, however old the cached list is. */
export function useOffers() {
  const api = useServerApi();
  const today = useToday();
  const query = useQuery({
    queryKey: offerKeys.valid,
    queryFn: ({ signal }) =>
      api.get("/offers", { params: { query: { today: formatIsoDate(new Date()) } }, signal }),
  });
  return { query, offers: query.data?.items.filter(({ validUntil }) => validUntil >= today) ?? [] };
}

export function useStoreOffers(storeName: string): Offer[] {
  const storeKey = getStoreNameKey(storeName);
  return useOffers().offers.filter((offer) => getStoreNameKey(offer.storeName) === storeKey);
}

/** Both sets of offer ids include queued changes, and are empty for a guest. */
export function useSavedOffers() {
  const api = useServerApi();
  const { isSignedIn } = useSession();
  const query = useQuery({
    queryKey: queryKeys.account("savedOffers"),
    queryFn: ({ signal }) => api.get("/me/saved-offers", { signal }),
    enabled: isSignedIn,
  });
  const writes = usePendingWrites([setOfferSaved], query);

  const savedIds = new Set(query.data?.offerIds);
  const pendingIds = new Set<string>();
  for (const { payload, isPending } of writes) {
    if (payload.isSaved) savedIds.add(payload.offerId);
    else savedIds.delete(payload.offerId);
    if (isPending) pendingIds.add(payload.offerId);
  }
  return { query, savedIds, pendingIds };
}

/** A moderator's list, with inactive and expired offers. */
export function useAllOffers() {
  const api = useServerApi();
  return useInfiniteQuery({
    queryKey: offerKeys.all,
    queryFn: ({ pageParam, signal }) =>
      api.get("/moderation/offers", { params: { query: { page: pageParam } }, signal }),
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    select: ({ pages }) => removeDuplicates(pages.flatMap((page) => page.items)),
    meta: { isPersisted: false },
  });
}

/** Never cached between visits, so that an edit starts from the stored offer. */
export function useEditableOffer(offerId: string) {
  const api = useServerApi();
  return useQuery({
    queryKey: offerKeys.detail(offerId),
    queryFn: ({ signal }) =>
      api.get("/moderation/offers/{offerId}", { params: { path: { offerId } }, signal }),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

function useOfferRefetch() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.offers });
}

export function useOfferUpsertMutation(offerId: string) {
  const api = useServerApi();
  return useMutation({
    mutationFn: (body: Schemas["OfferInput"]) =>
      api.put("/moderation/offers/{offerId}", { params: { path: { offerId } }, body }),
    onSuccess: useOfferRefetch(),
  });
}

export function useOfferActivationMutation(offerId: string) {
  const api = useServerApi();
  return useMutation({
    mutationFn: (active: boolean) =>
      api.patch("/moderation/offers/{offerId}", {
        params: { path: { offerId } },
        body: { active },
      }),
    onSuccess: useOfferRefetch(),
  });
}
