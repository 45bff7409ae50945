import { useProduct } from "@api/queries/products";
import type { Schemas } from "@api/types";
import { Notice } from "@components/feedback/Notice";
import { BlacklistBanner } from "@components/products/BlacklistBanner";
import { ProductHeading } from "@components/products/ProductHeading";
import { useMoney } from "@hooks/useMoney";
import { useRegion } from "@hooks/useRegion";

type ComparisonHeadingProps = { gtin: string; comparison: Schemas["PriceComparison"] | undefined };

export function ComparisonHeading({ gtin, comparison }: ComparisonHeadingProps) {
  const product = useProduct(gtin).data;
  const { regionName } = useRegion();
  const { formatMoney } = useMoney();
  const averageMinor = comparison?.averageMinor;
  const flaggedCount = comparison?.ownFlaggedCount ?? 0;

  return (
    <>
      <BlacklistBanner entries={product?.blacklist ?? []} />
      <ProductHeading
        title={product?.name ?? `Barcode ${gtin}`}
        subtitle={
          averageMinor && regionName
            ? `Average ${formatMoney(averageMinor)} in ${regionName}`
            : product?.brand
        }
        imageUrl={product?.imageUrl}
        category={product?.category}
      />
      {flaggedCount > 0 && (
        <Notice
          tone="warning"
          icon="shield-search"
          title={
            flaggedCount === 1
              ? "Your price is being checked"
              : `${flaggedCount} of your prices are being checked`
          }
          message="A moderator checks unusual or reported prices first. Mistyped? Add the price again to replace it."
        />
      )}
    </>
  );
}
