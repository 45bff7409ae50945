import { useState } from "react";

import { EmptyState } from "@components/feedback/EmptyState";
import { RegionSheet } from "@components/regions/RegionSheet";
import { useRegion } from "@hooks/useRegion";

/** `hasHistory` is true when the region has an average but no store lists the product now. */
export function NoPricesState({ hasHistory }: { hasHistory: boolean }) {
  const { regionName = "your region" } = useRegion();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <EmptyState
        icon="tag-outline"
        title={hasHistory ? `No current prices in ${regionName}` : `No prices in ${regionName} yet`}
        message="Seen it on a shelf? Add the price for other shoppers."
        action={{
          label: "Try another region",
          variant: "text",
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <RegionSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
