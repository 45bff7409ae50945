import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import type { LoyaltyCard } from "@api/queries/cardOverlay";
import { useCards } from "@api/queries/cards";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { SearchField } from "@components/forms/SearchField";
import { screenStyles } from "@components/layout/ScreenFrame";
import { QueryView } from "@components/queries/QueryView";
import { SignedOutState } from "@components/queries/SignedOutState";
import { radii, spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { usePullToRefresh } from "@hooks/usePullToRefresh";
import { useSession } from "@hooks/useSession";
import { getStoreNameKey } from "@utils/storeNames";

import { AddCardTile, CardTile, TILE_HEIGHT } from "./CardTile";

/** About what one screen shows without scrolling. */
const MAX_UNFILTERED_CARD_COUNT = 8;
const SKELETON_ROW_COUNT = 3;
const ADD_TILE = "add";

type Tile = LoyaltyCard | typeof ADD_TILE;

function filterCards(cards: LoyaltyCard[], filterText: string): LoyaltyCard[] {
  const filterKey = getStoreNameKey(filterText);
  return cards.filter(({ storeName, number }) =>
    [storeName, number].some((text) => getStoreNameKey(text).includes(filterKey)),
  );
}

export function CardsSegment({ onAddCard }: { onAddCard: () => void }) {
  const { isSignedIn } = useSession();
  const { query, cards } = useCards();
  const refreshProps = usePullToRefresh(query.refetch);
  const columnCount = useLayoutSize().isLargeText ? 1 : 2;
  const [typedFilter, setTypedFilter] = useState("");

  const hasFilter = cards.length > MAX_UNFILTERED_CARD_COUNT;
  const filterText = hasFilter ? typedFilter : "";
  const matchingCards = filterCards(cards, filterText);
  const hasAddTile = cards.length > 0 && filterText === "";
  const tiles: Tile[] = hasAddTile ? [...matchingCards, ADD_TILE] : matchingCards;

  function renderEmptyState() {
    if (tiles.length > 0) return null;
    return filterText === "" ? (
      <EmptyState
        icon="credit-card-plus-outline"
        title="No cards yet"
        message="Add a loyalty card once, and show it at the till even without signal."
        action={{ label: "Add card", onPress: onAddCard }}
      />
    ) : (
      <EmptyState
        isCompact
        icon="magnify"
        title="No matching card"
        message="Try another part of the store's name or of the number."
        action={{ label: "Show all cards", onPress: () => setTypedFilter("") }}
      />
    );
  }

  const listState = isSignedIn ? (
    <QueryView query={query} skeleton={<TileSkeleton />} isCompact={tiles.length > 0}>
      {renderEmptyState}
    </QueryView>
  ) : (
    <SignedOutState
      icon="credit-card-multiple-outline"
      title="No more plastic cards"
      message="Sign in to show your loyalty cards at the till, even without signal."
    />
  );

  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={tiles}
      keyExtractor={(tile) => (tile === ADD_TILE ? tile : tile.id)}
      renderItem={({ item, index }) => (
        <View style={columnCount === 2 ? getColumnStyle(index) : styles.fullWidth}>
          {item === ADD_TILE ? <AddCardTile onPress={onAddCard} /> : <CardTile card={item} />}
        </View>
      )}
      ListHeaderComponent={
        hasFilter ? (
          <SearchField label="Filter cards" value={typedFilter} onChangeText={setTypedFilter} />
        ) : null
      }
      ListFooterComponent={listState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[screenStyles.content, styles.rows]}
      {...(isSignedIn && refreshProps)}
    />
  );
}

function getColumnStyle(index: number) {
  return index % 2 === 0 ? styles.leftColumn : styles.rightColumn;
}

function TileSkeleton() {
  const tile = <SkeletonBlock height={TILE_HEIGHT} radius={radii.card} />;
  return (
    <Skeleton label="Loading cards">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <View style={styles.leftColumn}>{tile}</View>
          <View style={styles.rightColumn}>{tile}</View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  fullWidth: { width: "100%" },
  leftColumn: { width: "50%", paddingRight: spacing.md / 2 },
  rightColumn: { width: "50%", paddingLeft: spacing.md / 2 },
  skeletonRow: { flexDirection: "row" },
});
