import { useEditableOffer } from "@api/queries/offers";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { QueryErrorState } from "@components/queries/QueryErrorState";
import type { RootScreenProps } from "@navigation/routes";

import { OfferForm } from "./components/OfferForm";

export function OfferEditorScreen({ route }: RootScreenProps<"OfferEditor">) {
  const offerId = route.params?.offerId;
  return offerId === undefined ? <OfferForm /> : <StoredOfferEditor offerId={offerId} />;
}

function StoredOfferEditor({ offerId }: { offerId: string }) {
  const query = useEditableOffer(offerId);
  if (query.data) return <OfferForm offer={query.data} />;

  return (
    <ScreenFrame title="Edit offer" isScrollable>
      {query.isError ? (
        <QueryErrorState query={query} />
      ) : (
        <Skeleton label="Loading offer">
          <SkeletonRows count={5} leading="none" />
        </Skeleton>
      )}
    </ScreenFrame>
  );
}
