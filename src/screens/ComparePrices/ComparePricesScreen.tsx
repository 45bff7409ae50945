import { useState } from "react";
import { FlatList, View } from "react-native";

import { usePriceComparison, type StorePrice } from "@api/queries/prices";
import { Button } from "@components/buttons/Button";
import { Chip } from "@components/buttons/Chip";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { CardGroupItem } from "@components/layout/CardGroup";
import { ScreenFrame, screenStyles } from "@components/layout/ScreenFrame";
import { QueryView } from "@components/queries/QueryView";
import { RegionButton } from "@components/regions/RegionButton";
import { AppText } from "@components/typography/AppText";
import { radii, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";
import { useMemberAction } from "@hooks/useMemberAction";
import { usePullToRefresh } from "@hooks/usePullToRefresh";
import { useWatchProduct } from "@hooks/useWatchProduct";
import type { RootScreenProps } from "@navigation/routes";

import { ComparisonHeading } from "./components/ComparisonHeading";
import { LocationNotice } from "./components/LocationNotice";
import { NoPricesState } from "./components/NoPricesState";
import { PendingPrices } from "./components/PendingPrices";
import { PriceOptionsSheet } from "./components/PriceOptionsSheet";
import { PriceRow } from "./components/PriceRow";
import { describeCheapest } from "./describePrice";
import { usePhoneLocation } from "./hooks/usePhoneLocation";

export function ComparePricesScreen({ navigation, route }: RootScreenProps<"ComparePrices">) {
  const { gtin } = route.params;
  const styles = useStyles();
  const runAsMember = useMemberAction();
  const { query, priceWrites } = usePriceComparison(gtin);
  const location = usePhoneLocation();
  const [selectedPrice, setSelectedPrice] = useState<StorePrice | null>(null);
  const pullToRefresh = usePullToRefresh(query.refetch);
  useWatchProduct(gtin);

  const prices = query.data?.items ?? [];
  const averageMinor = query.data?.averageMinor ?? null;
  const hasLocatedStore = prices.some(({ store }) => store.lat !== null);
  // A lone price is not the cheapest of anything.
  const cheapestPrice = prices.length > 1 ? prices[0] : undefined;
  const otherPrices = cheapestPrice ? prices.slice(1) : prices;

  function renderPrice(price: StorePrice) {
    const isCheapest = price.amountMinor === cheapestPrice?.amountMinor;
    return (
      <PriceRow
        price={price}
        origin={location.coordinates}
        badgeLabel={isCheapest ? describeCheapest(price.amountMinor, averageMinor) : undefined}
        onPress={setSelectedPrice}
      />
    );
  }

  return (
    <ScreenFrame
      title="Compare prices"
      action={<RegionButton />}
      bottomBar={
        <Button
          variant="secondary"
          icon="tag-plus-outline"
          label="Add price"
          onPress={() => runAsMember(() => navigation.navigate("AddPrice", { gtin }))}
        />
      }
    >
      <FlatList
        {...pullToRefresh}
        data={otherPrices}
        keyExtractor={({ store }) => store.id}
        contentContainerStyle={screenStyles.content}
        renderItem={({ item, index }) => (
          <CardGroupItem index={index} count={otherPrices.length}>
            {renderPrice(item)}
          </CardGroupItem>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ComparisonHeading gtin={gtin} comparison={query.data} />
            {hasLocatedStore && location.permission === "undetermined" && (
              <View style={styles.locationPrompt}>
                <Chip
                  icon="navigation-variant-outline"
                  label="Show distances"
                  onPress={location.requestPermission}
                />
              </View>
            )}
            {priceWrites.length > 0 && <PendingPrices writes={priceWrites} />}
            {cheapestPrice && <View style={styles.cheapestCard}>{renderPrice(cheapestPrice)}</View>}
          </View>
        }
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={
              <Skeleton label="Loading prices">
                <SkeletonRows count={1} />
                <SkeletonRows count={4} />
              </Skeleton>
            }
          >
            {() => priceWrites.length === 0 && <NoPricesState hasHistory={averageMinor !== null} />}
          </QueryView>
        }
        ListFooterComponent={
          prices.length > 0 ? (
            <View style={styles.footer}>
              {hasLocatedStore && <LocationNotice location={location} />}
              <AppText variant="caption" color="muted" align="center">
                Tap a price to update or report it.
              </AppText>
            </View>
          ) : null
        }
      />
      <PriceOptionsSheet gtin={gtin} price={selectedPrice} onClose={() => setSelectedPrice(null)} />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  locationPrompt: { marginVertical: -spacing.xs },
  cheapestCard: {
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  footer: { gap: spacing.md, paddingTop: spacing.md },
}));
