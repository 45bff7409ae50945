import { useOwnReviews } from "@api/queries/reviews";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { PagedCardList } from "@components/queries/PagedCardList";
import { SignedOutState } from "@components/queries/SignedOutState";
import { useSession } from "@hooks/useSession";
import type { RootScreenProps } from "@navigation/routes";

import { OwnReviewCard } from "./components/OwnReviewCard";

export function MyReviewsScreen({ navigation }: RootScreenProps<"MyReviews">) {
  const { isSignedIn } = useSession();
  const { query, items } = useOwnReviews();

  return (
    <ScreenFrame title="My reviews" isScrollable={!isSignedIn}>
      {isSignedIn ? (
        <PagedCardList
          query={query}
          items={items}
          loadingLabel="Loading your reviews"
          getKey={({ product }) => product.id}
          renderCard={(item) => <OwnReviewCard {...item} />}
          emptyState={
            <EmptyState
              icon="star-outline"
              title="No reviews yet"
              message="Scan something you've bought and tell other shoppers what you think."
              action={{
                label: "Scan a product",
                icon: "barcode-scan",
                onPress: () => navigation.popTo("Tabs", { screen: "Scan" }),
              }}
            />
          }
        />
      ) : (
        <SignedOutState
          icon="star-outline"
          title="Your reviews"
          message="Sign in to see the reviews you've written."
        />
      )}
    </ScreenFrame>
  );
}
