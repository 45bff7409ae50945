import { useNavigation } from "@react-navigation/native";

import { isFromOtherRegion, type Product } from "@api/queries/products";
import { Notice } from "@components/feedback/Notice";
import { useMoney } from "@hooks/useMoney";
import { useRegion } from "@hooks/useRegion";
import { formatCount, joinDetails } from "@utils/text";

export function ComparePricesLink({ product }: { product: Product }) {
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const { regionId, regionName = "your region" } = useRegion();
  const { lowest, storeCount } = product.prices;

  function describePrices() {
    if (isFromOtherRegion(product, regionId)) return `Stores in ${regionName}`;
    if (!lowest) return `No store prices in ${regionName} yet`;
    const offer = `${formatMoney(lowest.amountMinor)} at ${lowest.storeName}`;
    const stores = formatCount(storeCount, "store").replace(" ", "\u00A0");
    return joinDetails(storeCount > 1 ? `From ${offer}` : offer, stores);
  }

  return (
    <Notice
      title="Compare prices"
      message={describePrices()}
      onPress={() => navigation.navigate("ComparePrices", { gtin: product.id })}
    />
  );
}
