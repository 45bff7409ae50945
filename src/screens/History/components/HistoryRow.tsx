import { useNavigation } from "@react-navigation/native";

import { useGtinStatus, useProduct } from "@api/queries/products";
import { GtinRow, ProductRow } from "@components/products/ProductRow";
import { useIsOnline } from "@hooks/useIsOnline";

export function HistoryRow({ gtin }: { gtin: string }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: product, isError } = useProduct(gtin);
  const openProduct = () => navigation.navigate("Product", { gtin });

  if (product) return <ProductRow product={product} onPress={openProduct} />;
  if (product === null) return <NotFoundRow gtin={gtin} onPress={openProduct} />;

  const onlineStatus = isError ? "Couldn't load. Tap to try again." : "Loading…";
  return (
    <GtinRow
      gtin={gtin}
      status={isOnline ? onlineStatus : "Loads when you're back online"}
      onPress={openProduct}
    />
  );
}

function NotFoundRow(props: { gtin: string; onPress: () => void }) {
  const gtinStatus = useGtinStatus(props.gtin).data;
  return (
    <GtinRow
      {...props}
      status={gtinStatus?.awaitingReview ? "Awaiting review" : "Not found"}
      isBlacklisted={Boolean(gtinStatus?.blacklist.length)}
    />
  );
}
