import { useNavigation } from "@react-navigation/native";

import type { useReceipt } from "@api/queries/receipts";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@components/feedback/Skeleton";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { QueryErrorState } from "@components/queries/QueryErrorState";
import { radii } from "@constants/theme";

type ReceiptPlaceholderProps = Omit<ReturnType<typeof useReceipt>, "receipt"> & { title: string };

/** The whole screen while its receipt is loading, unavailable or deleted. */
export function ReceiptPlaceholder({ title, query, isMissing }: ReceiptPlaceholderProps) {
  const navigation = useNavigation();

  function renderState() {
    if (isMissing) {
      return (
        <EmptyState
          icon="receipt-text-remove-outline"
          tone="accent"
          title="No longer here"
          message="It may have been deleted on another phone."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      );
    }
    if (query.isError) return <QueryErrorState query={query} />;
    return (
      <Skeleton label="Loading receipt">
        <SkeletonBlock height={116} radius={radii.card} />
        <SkeletonBlock width={90} height={20} />
        <SkeletonRows count={5} leading="none" />
      </Skeleton>
    );
  }

  return (
    <ScreenFrame title={title} isScrollable>
      {renderState()}
    </ScreenFrame>
  );
}
