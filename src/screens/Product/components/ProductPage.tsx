import { useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { usePriceComparison } from "@api/queries/prices";
import type { Product } from "@api/queries/products";
import { useProductReviews } from "@api/queries/reviews";
import { queryKeys } from "@api/queryKeys";
import { ScreenFrame, screenStyles } from "@components/layout/ScreenFrame";
import { BlacklistBanner } from "@components/products/BlacklistBanner";
import { loadNextPage, NextPageFooter } from "@components/queries/NextPageFooter";
import type { RetryableQuery } from "@components/queries/QueryErrorState";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { usePullToRefresh } from "@hooks/usePullToRefresh";

import { AdditivesSection } from "../additives/AdditivesSection";
import { CompositionSection } from "../additives/CompositionSection";
import { ComparePricesLink } from "../prices/ComparePricesLink";
import { PriceHistorySection } from "../prices/PriceHistorySection";
import { ReviewCard } from "../reviews/ReviewCard";
import { ReviewSummary } from "../reviews/ReviewSummary";
import { AlternativesSection } from "./AlternativesSection";
import { ProductActions } from "./ProductActions";
import { ProductHeader } from "./ProductHeader";
import { ScoreTiles } from "./ScoreTiles";
import { ShareButton } from "./ShareButton";

type Section = "scores" | "prices" | "reviews";

type ProductPageProps = { product: Product; query: RetryableQuery };

/** An active product. Everything above the reviews is the header of their virtualised list. */
export function ProductPage({ product, query }: ProductPageProps) {
  const gtin = product.id;
  const queryClient = useQueryClient();
  const productReviews = useProductReviews(gtin);
  // Caches Compare prices too, so that it opens in a store without signal.
  usePriceComparison(gtin);
  const refreshProps = usePullToRefresh(() =>
    queryClient.invalidateQueries({ queryKey: queryKeys.product(gtin) }),
  );
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList>(null);
  const sectionOffsetsRef = useRef<Record<Section, number>>({
    scores: Infinity,
    prices: 0,
    reviews: 0,
  });
  const [isNameInTitle, setIsNameInTitle] = useState(false);

  function recordOffset(section: Section, { nativeEvent }: LayoutChangeEvent) {
    sectionOffsetsRef.current[section] = nativeEvent.layout.y;
  }

  function scrollToSection(section: Section) {
    listRef.current?.scrollToOffset({
      offset: sectionOffsetsRef.current[section],
      animated: !isMotionReduced,
    });
  }

  const header = (
    <View style={styles.sections}>
      <BlacklistBanner entries={product.blacklist} />
      <ProductHeader {...product} />
      <View onLayout={(event) => recordOffset("scores", event)}>
        <ScoreTiles
          product={product}
          onShowReviews={() => scrollToSection("reviews")}
          onShowPrices={() => scrollToSection("prices")}
        />
      </View>
      {product.blacklisted && <AlternativesSection gtin={gtin} />}
      <ComparePricesLink product={product} />
      <AdditivesSection product={product} />
      <CompositionSection product={product} />
      {product.attribution !== null && (
        <AppText variant="caption" color="muted">
          Source: {product.attribution}
        </AppText>
      )}
      {!product.blacklisted && <AlternativesSection gtin={gtin} />}
      <View onLayout={(event) => recordOffset("prices", event)} style={styles.sections}>
        <PriceHistorySection product={product} query={query} />
      </View>
      <View onLayout={(event) => recordOffset("reviews", event)} style={styles.sections}>
        <ReviewSummary gtin={gtin} productReviews={productReviews} />
      </View>
    </View>
  );

  return (
    <ScreenFrame
      title={isNameInTitle ? product.name : "Product"}
      action={<ShareButton product={product} />}
      bottomBar={<ProductActions gtin={gtin} hasOwnReview={Boolean(productReviews.ownReview)} />}
    >
      <FlatList
        ref={listRef}
        data={productReviews.reviews}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => (
          <View style={styles.review}>
            <ReviewCard review={item} />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<NextPageFooter query={productReviews.query} />}
        initialNumToRender={3}
        onEndReached={() => loadNextPage(productReviews.query)}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsNameInTitle(
            nativeEvent.contentOffset.y > sectionOffsetsRef.current.scores - spacing.xxl,
          )
        }
        scrollEventThrottle={32}
        contentContainerStyle={screenStyles.content}
        {...refreshProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  review: { marginTop: spacing.md },
});
