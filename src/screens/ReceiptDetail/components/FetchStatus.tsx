import { StyleSheet } from "react-native";

import type { Receipt } from "@api/queries/receiptOverlay";
import type { Schemas } from "@api/types";
import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { Notice } from "@components/feedback/Notice";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { Card } from "@components/layout/Card";
import { SectionHeading } from "@components/typography/SectionHeading";
import { spacing } from "@constants/theme";
import { useIsOnline } from "@hooks/useIsOnline";

const FAILURE_MESSAGES: Record<Schemas["FetchFailure"], string> = {
  notConfigured: "Receipt lookup isn't set up on this server.",
  unreachable: "The receipt service can't be reached.",
  notReady: "The store hasn't sent this receipt in yet. It can take a day.",
  rateLimited: "The receipt service has reached its limit for now.",
  noDocument: "The receipt service has no items for this receipt.",
  mismatch: "The receipt service sent a receipt that doesn't match this one.",
  timeout: "The receipt service took too long.",
};

type FetchStatusProps = { receipt: Receipt; onFetch: () => void; onAddItem?: () => void };

/** Shows the state of "Fetch items" and its next step. Renders nothing for an itemized receipt. */
export function FetchStatus({ receipt, onFetch, onAddItem }: FetchStatusProps) {
  const isOnline = useIsOnline();
  const { state, itemCount, fetchFailure } = receipt;

  if (state === "fetching") {
    return isOnline ? (
      <>
        <SectionHeading title="Fetching items…" />
        <Skeleton label="Fetching items">
          <SkeletonRows count={itemCount === 0 ? 4 : 1} leading="none" />
        </Skeleton>
      </>
    ) : (
      <Notice
        icon="cloud-off-outline"
        tone="warning"
        title="Waiting for a connection"
        message="The items will be fetched when you're back online."
      />
    );
  }

  const manualEntryButton = onAddItem && itemCount === 0 && (
    <Button label="Enter by hand" variant="text" onPress={onAddItem} style={styles.textButton} />
  );

  if (state === "fetchFailed") {
    return (
      <Card role="alert" style={styles.card}>
        <EmptyState
          isCompact
          icon="receipt-text-remove-outline"
          tone="accent"
          title="Items didn't load"
          message={`${FAILURE_MESSAGES[fetchFailure ?? "noDocument"]} The total is kept.`}
        />
        <Button label="Retry" icon="refresh" variant="secondary" onPress={onFetch} />
        {manualEntryButton}
      </Card>
    );
  }

  if (itemCount > 0) return null;

  return (
    <Card style={styles.card}>
      <EmptyState
        isCompact
        icon="format-list-bulleted"
        title="No items yet"
        message="Fetch the items to sort this receipt into categories."
      />
      <Button label="Fetch items" variant="secondary" onPress={onFetch} />
      {manualEntryButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  textButton: { marginBottom: -spacing.sm },
});
