import { ActivityIndicator, StyleSheet } from "react-native";

import { Button } from "@components/buttons/Button";
import { spacing } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

export type PagedQuery = {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

/** For a list's `onEndReached`. After a failure, only the footer's button tries again. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
}

/** Ends a paged list: a spinner while it fetches, or else a button that loads the next page. */
export function NextPageFooter({ query }: { query: PagedQuery }) {
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  if (query.isFetching) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.spinner} />
    );
  }
  return (
    <Button
      label={query.isFetchNextPageError ? "Couldn't load more. Retry" : "Show more"}
      variant="text"
      onPress={() => query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.md } });
