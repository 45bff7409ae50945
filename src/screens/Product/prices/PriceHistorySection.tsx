import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { isFromOtherRegion, type Product } from "@api/queries/products";
import { Chip } from "@components/buttons/Chip";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { Card } from "@components/layout/Card";
import { QueryErrorState, type RetryableQuery } from "@components/queries/QueryErrorState";
import { RegionSheet } from "@components/regions/RegionSheet";
import { SectionHeading } from "@components/typography/SectionHeading";
import { radii } from "@constants/theme";
import { useMemberAction } from "@hooks/useMemberAction";
import { useRegion } from "@hooks/useRegion";

import { PriceHistoryCard } from "./PriceHistoryCard";

type PriceHistorySectionProps = { product: Product; query: RetryableQuery };

export function PriceHistorySection(props: PriceHistorySectionProps) {
  const { regionName = "Region" } = useRegion();
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);

  return (
    <>
      <SectionHeading
        title="Price history"
        action={
          <Chip
            label={regionName}
            aria-label={`Change region, ${regionName}`}
            size="small"
            icon="map-marker-outline"
            trailingIcon="chevron-down"
            onPress={() => setIsRegionSheetOpen(true)}
          />
        }
      />
      <RegionalPrices {...props} />
      <RegionSheet isOpen={isRegionSheetOpen} onClose={() => setIsRegionSheetOpen(false)} />
    </>
  );
}

function RegionalPrices({ product, query }: PriceHistorySectionProps) {
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const { regionId, regionName } = useRegion();
  const { averageMinor, history } = product.prices;

  if (isFromOtherRegion(product, regionId)) {
    return query.error && !query.isFetching ? (
      <Card>
        <QueryErrorState query={query} isCompact />
      </Card>
    ) : (
      <Skeleton label="Loading prices">
        <SkeletonBlock height={220} radius={radii.card} />
      </Skeleton>
    );
  }

  if (averageMinor === null) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="tag-off-outline"
          title={`No prices in ${regionName ?? "your region"}`}
          message="Nobody has reported one in the last 90 days."
          action={{
            label: "Add the first price",
            onPress: () => runAsMember(() => navigation.navigate("AddPrice", { gtin: product.id })),
          }}
        />
      </Card>
    );
  }

  return <PriceHistoryCard averageMinor={averageMinor} history={history} regionName={regionName} />;
}
