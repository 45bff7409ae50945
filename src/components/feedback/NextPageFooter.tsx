import { StyleSheet, View } from "react-native";

import { Button } from "@components/buttons/Button";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";

import { Skeleton, SkeletonRows } from "./Skeleton";

type NextPageFooterProps = {
  query: {
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
};

/** The footer of a paged list: a placeholder row while the next page loads, and Retry if it fails. */
export function NextPageFooter({ query }: NextPageFooterProps) {
  if (query.isFetchingNextPage) {
    return (
      <Skeleton label="Loading more" style={styles.footer}>
        <SkeletonRows count={1} leading="none" />
      </Skeleton>
    );
  }
  if (!query.isFetchNextPageError) return null;

  return (
    <View style={styles.footer}>
      <AppText variant="small" color="muted" align="center" role="alert">
        Couldn’t load more.
      </AppText>
      <Button label="Retry" variant="secondary" onPress={query.fetchNextPage} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm, marginTop: spacing.md } });
