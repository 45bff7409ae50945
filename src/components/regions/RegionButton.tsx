import { useState } from "react";

import { IconButton } from "@components/buttons/IconButton";

import { RegionSheet } from "./RegionSheet";

/** A title bar action for screens that show or take regional prices. */
export function RegionButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="map-marker-outline"
        label="Change region"
        onPress={() => setIsSheetOpen(true)}
      />
      <RegionSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
