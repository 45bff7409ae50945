import { useAllOffers } from "@api/queries/offers";
import { EmptyState } from "@components/feedback/EmptyState";
import { PagedCardList } from "@components/queries/PagedCardList";

import { ManagedOfferCard } from "./ManagedOfferCard";

export function OffersSegment() {
  const query = useAllOffers();

  return (
    <PagedCardList
      query={query}
      items={query.data ?? []}
      loadingLabel="Loading offers"
      emptyState={
        <EmptyState
          icon="ticket-percent-outline"
          title="No offers yet"
          message="An offer that you add appears in every shopper's Wallet."
        />
      }
      getKey={({ id }) => id}
      renderCard={(offer) => <ManagedOfferCard offer={offer} />}
    />
  );
}
