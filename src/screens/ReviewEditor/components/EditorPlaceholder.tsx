import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";

import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { QueryErrorState } from "@components/queries/QueryErrorState";
import { radii } from "@constants/theme";

const SKELETON_HEIGHTS = [56, 104, 168, 56];

/** Stands in for the form while it loads, or when its product cannot be shown. */
export function EditorPlaceholder({ productQuery }: { productQuery: UseQueryResult }) {
  const navigation = useNavigation();
  if (productQuery.isLoadingError) return <QueryErrorState query={productQuery} />;
  if (productQuery.data === null) {
    return (
      <EmptyState
        icon="package-variant-remove"
        tone="accent"
        title="Can't be reviewed"
        message="This product isn't in the catalogue any more."
        action={{ label: "Go back", onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <Skeleton label="Loading your review">
      {SKELETON_HEIGHTS.map((height, index) => (
        <SkeletonBlock key={index} height={height} radius={radii.card} />
      ))}
    </Skeleton>
  );
}
