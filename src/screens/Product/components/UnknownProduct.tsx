import { StackActions, useNavigation } from "@react-navigation/native";

import { useGtinStatus } from "@api/queries/products";
import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { Notice } from "@components/feedback/Notice";
import { BlacklistBanner } from "@components/products/BlacklistBanner";
import { useMemberAction } from "@hooks/useMemberAction";
import { hasValidCheckDigit, isInStoreCode } from "@utils/gtin";

import { BarcodeLabel } from "./BarcodeLabel";

/** Returns why `gtin` cannot be added, or null if it can. */
function findRefusalReason(gtin: string, isAwaitingReview: boolean): string | null {
  if (isAwaitingReview) return "Someone has already added this product, and it awaits review.";
  if (!hasValidCheckDigit(gtin)) return "This code has a wrong check digit, so it can't be added.";
  if (isInStoreCode(gtin))
    return "This is a store's own label. It means something else in each store.";
  return null;
}

export function UnknownProduct({ gtin }: { gtin: string }) {
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const statusQuery = useGtinStatus(gtin);
  const refusalReason = findRefusalReason(gtin, statusQuery.data?.awaitingReview ?? false);

  return (
    <>
      <BlacklistBanner entries={statusQuery.data?.blacklist ?? []} />
      {statusQuery.isLoadingError && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title="Couldn't check the blacklist"
          message="Tap to try again."
          onPress={statusQuery.refetch}
        />
      )}
      <EmptyState
        icon="package-variant"
        tone="accent"
        title="Not found"
        message={refusalReason ?? "Nobody has added this product yet."}
      >
        <BarcodeLabel gtin={gtin} />
      </EmptyState>
      {refusalReason === null && (
        <Button
          label="Add product"
          onPress={() => runAsMember(() => navigation.navigate("AddProduct", { gtin }))}
        />
      )}
      <Button
        label="Search by name"
        variant={refusalReason === null ? "text" : "primary"}
        icon="magnify"
        onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Search" }))}
      />
    </>
  );
}
