import { useNavigation } from "@react-navigation/native";

import type { ReceiptItem } from "@api/queries/receiptOverlay";
import { Notice } from "@components/feedback/Notice";

/** One notice for each blacklisted product, however many lines it has. */
export function BlacklistedItems({ items }: { items: ReceiptItem[] }) {
  const navigation = useNavigation();
  const itemsByGtin = new Map(items.map((item) => [item.productId, item]));

  return [...itemsByGtin].map(
    ([gtin, { name, productName, blacklistReason }]) =>
      gtin !== null &&
      blacklistReason !== null && (
        <Notice
          key={gtin}
          icon="alert-octagon"
          tone="danger"
          title={`Blacklisted: ${productName ?? name}`}
          message={blacklistReason}
          onPress={() => navigation.navigate("Product", { gtin })}
        />
      ),
  );
}
