import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { screenStyles } from "@components/layout/ScreenFrame";
import { spacing } from "@constants/theme";
import { usePullToRefresh } from "@hooks/usePullToRefresh";

import { loadNextPage, NextPageFooter } from "./NextPageFooter";
import { QueryView } from "./QueryView";

const SKELETON_CARD_COUNT = 4;

type PagedCardListProps<Item> = {
  query: UseInfiniteQueryResult;
  items: Item[];
  /** The accessible name of the skeleton. */
  loadingLabel: string;
  emptyState: ReactElement;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
};

/** A screen's list of cards, with paging, pull to refresh and its loading and error states. */
export function PagedCardList<Item>(props: PagedCardListProps<Item>) {
  const { query, items, loadingLabel, emptyState, getKey, renderCard } = props;
  const pullToRefresh = usePullToRefresh(query.refetch);

  const skeleton = (
    <Skeleton label={loadingLabel}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <SkeletonRows key={index} count={1} leading="thumbnail" />
      ))}
    </Skeleton>
  );
  const hasQueuedItemsOnly = query.data === undefined && items.length > 0;
  const listState = (
    <QueryView query={query} skeleton={skeleton} isCompact={hasQueuedItemsOnly}>
      {() =>
        items.length > 0 || query.hasNextPage ? <NextPageFooter query={query} /> : emptyState
      }
    </QueryView>
  );

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderCard(item)}
      ListFooterComponent={listState}
      onEndReached={() => loadNextPage(query)}
      {...pullToRefresh}
      contentContainerStyle={[screenStyles.content, styles.cards]}
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
