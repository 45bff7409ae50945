import { useState } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { useCards } from "@api/queries/cards";
import { useOffers, useSavedOffers } from "@api/queries/offers";
import { ChipRow } from "@components/buttons/ChipRow";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { Card } from "@components/layout/Card";
import { screenStyles } from "@components/layout/ScreenFrame";
import { OfferCard } from "@components/offers/OfferCard";
import { QueryView } from "@components/queries/QueryView";
import { SignedOutState } from "@components/queries/SignedOutState";
import { SectionHeading } from "@components/typography/SectionHeading";
import { radii, sizes, spacing } from "@constants/theme";
import { usePullToRefresh } from "@hooks/usePullToRefresh";
import { useSession } from "@hooks/useSession";
import { joinDetails } from "@utils/text";

import { groupOffersByStore } from "../groupOffersByStore";

const SKELETON_CARD_COUNT = 3;

type Filter = "all" | "saved";

export function CouponsSegment() {
  const { query, offers } = useOffers();
  const { savedIds } = useSavedOffers();
  const cardStoreNames = useCards().cards.map(({ storeName }) => storeName);
  const refreshProps = usePullToRefresh(query.refetch);
  const [chosenFilter, setChosenFilter] = useState<Filter>("all");

  const filter = offers.length > 0 ? chosenFilter : "all";
  const savedOffers = offers.filter(({ id }) => savedIds.has(id));
  const sections = groupOffersByStore(filter === "saved" ? savedOffers : offers, cardStoreNames);
  const savedLabel = joinDetails("Saved", savedOffers.length > 0 && String(savedOffers.length));

  const emptyState =
    filter === "saved" ? (
      <NoSavedCoupons onShowAll={() => setChosenFilter("all")} />
    ) : (
      <QueryView query={query} skeleton={<CouponSkeleton />}>
        {() => (
          <EmptyState
            icon="ticket-percent-outline"
            title="No coupons right now"
            message="New offers from partner stores appear here."
            action={{ label: "Check again", isLoading: query.isFetching, onPress: query.refetch }}
          />
        )}
      </QueryView>
    );

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={section.storeName} style={styles.row} />
      )}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <OfferCard offer={item} />
        </View>
      )}
      ListHeaderComponent={
        offers.length > 0 ? (
          <View style={styles.filters}>
            <ChipRow<Filter>
              label="Coupon filter"
              options={[
                { value: "all", label: "All" },
                { value: "saved", label: savedLabel },
              ]}
              value={filter}
              onChange={setChosenFilter}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={screenStyles.content}
      {...refreshProps}
    />
  );
}

function NoSavedCoupons({ onShowAll }: { onShowAll: () => void }) {
  const { isSignedIn } = useSession();
  const { query } = useSavedOffers();

  if (!isSignedIn) {
    return (
      <SignedOutState
        icon="bookmark-outline"
        title="Save coupons for later"
        message="Sign in to keep the coupons you like in one place."
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<CouponSkeleton />}>
      {() => (
        <EmptyState
          icon="bookmark-outline"
          title="No saved coupons"
          message="Tap the bookmark on a coupon to keep it here."
          action={{ label: "Show all coupons", onPress: onShowAll }}
        />
      )}
    </QueryView>
  );
}

function CouponSkeleton() {
  return (
    <Skeleton label="Loading coupons">
      <SkeletonBlock width={120} height={20} />
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.skeletonCard}>
          <SkeletonBlock width="75%" />
          <SkeletonBlock width="35%" height={12} />
          <SkeletonBlock height={sizes.touchTarget} radius={radii.control} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  filters: { marginBottom: spacing.sm },
  row: { marginBottom: spacing.md },
  skeletonCard: { gap: spacing.md },
});
