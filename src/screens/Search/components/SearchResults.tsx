import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import { FlatList, Keyboard } from "react-native";

import type { useProductSearch } from "@api/queries/search";
import { loadNextPage, NextPageFooter } from "@components/queries/NextPageFooter";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { CardGroupItem } from "@components/layout/CardGroup";
import { screenStyles } from "@components/layout/ScreenFrame";
import { ProductRow } from "@components/products/ProductRow";
import { QueryErrorState } from "@components/queries/QueryErrorState";
import { useIsOnline } from "@hooks/useIsOnline";

type SearchResultsProps = {
  search: ReturnType<typeof useProductSearch>;
  /** Shown when the search has finished without a match. */
  emptyState: ReactElement;
};

export function SearchResults({ search, emptyState }: SearchResultsProps) {
  const { query } = search;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList>(null);
  const products = query.data ?? [];
  const firstGtin = products[0]?.id;
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.searchText, firstGtin]);

  function openProduct(gtin: string) {
    Keyboard.dismiss();
    navigation.navigate("Product", { gtin });
  }

  function renderEmptyContent() {
    if (query.isLoadingError && !isOnline) {
      return (
        <EmptyState
          tone="accent"
          icon="cloud-off-outline"
          title="Search needs a connection"
          message="Products you've already viewed are still in History."
          action={{ label: "Open History", onPress: () => navigation.navigate("History") }}
        />
      );
    }
    if (query.isLoadingError) return <QueryErrorState query={query} />;
    if (query.data && !query.isPlaceholderData) return emptyState;
    return (
      <Skeleton label="Searching">
        <SkeletonRows count={6} leading="thumbnail" />
      </Skeleton>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={products}
      keyExtractor={(product) => product.id}
      renderItem={({ item, index }) => (
        <CardGroupItem index={index} count={products.length}>
          <ProductRow product={item} onPress={() => openProduct(item.id)} />
        </CardGroupItem>
      )}
      ListEmptyComponent={renderEmptyContent()}
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenStyles.content}
    />
  );
}
