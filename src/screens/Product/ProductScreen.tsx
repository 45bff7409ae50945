import { useEffect, useEffectEvent } from "react";

import { useProduct } from "@api/queries/products";
import { addProduct } from "@api/writes/products";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { QueryErrorState } from "@components/queries/QueryErrorState";
import { useHistoryActions } from "@hooks/useHistory";
import { usePendingWrites } from "@hooks/usePendingWrites";
import { useWatchProduct } from "@hooks/useWatchProduct";
import type { RootScreenProps } from "@navigation/routes";

import { BarcodeLabel } from "./components/BarcodeLabel";
import { ProductPage } from "./components/ProductPage";
import { ProductSkeleton } from "./components/ProductSkeleton";
import { QueuedProduct } from "./components/QueuedProduct";
import { SubmittedProduct } from "./components/SubmittedProduct";
import { UnknownProduct } from "./components/UnknownProduct";

export function ProductScreen({ route }: RootScreenProps<"Product">) {
  const { gtin } = route.params;
  const query = useProduct(gtin);
  const product = query.data;
  const queuedWrite = usePendingWrites([addProduct], query).find(
    ({ payload }) => payload.gtin === gtin,
  );
  useWatchProduct(gtin);
  useRecordView(gtin);

  if (product?.status === "active")
    return <ProductPage key={gtin} product={product} query={query} />;

  function renderContent() {
    if (product && product.status !== "active") {
      return (
        <SubmittedProduct
          gtin={gtin}
          status={product.status}
          header={product}
          blacklist={product.blacklist}
        />
      );
    }
    if (queuedWrite) return <QueuedProduct write={queuedWrite} />;
    // A cached "not found" may be out of date, so it does not outlive a failed refetch.
    if (query.isError) {
      return (
        <>
          <QueryErrorState query={query} />
          <BarcodeLabel gtin={gtin} />
        </>
      );
    }
    return product === null ? <UnknownProduct gtin={gtin} /> : <ProductSkeleton />;
  }

  return (
    <ScreenFrame title="Product" isScrollable>
      {renderContent()}
    </ScreenFrame>
  );
}

function useRecordView(gtin: string) {
  const { recordView } = useHistoryActions();
  const handleView = useEffectEvent(recordView);
  useEffect(() => handleView(gtin), [gtin]);
}
