import { useState } from "react";
import { PixelRatio, useWindowDimensions } from "react-native";

import type { LoyaltyCard } from "@api/queries/cardOverlay";
import { useStoreOffers } from "@api/queries/offers";
import { IconButton } from "@components/buttons/IconButton";
import { DeleteCardSheet } from "@components/cards/DeleteCardSheet";
import { StoreOffersSheet } from "@components/offers/StoreOffersSheet";
import { OptionSheet } from "@components/sheets/OptionSheet";
import { useCopyText } from "@hooks/useCopyText";
import { encodeBarcode, fitModuleSize } from "@utils/barcodes";
import { formatCount } from "@utils/text";

import { useCardUseRecording } from "../hooks/useCardUseRecording";
import { useMaxBrightness } from "../hooks/useMaxBrightness";
import { LengthwiseLayout } from "./LengthwiseLayout";
import { getUprightPanelWidth, UprightLayout } from "./UprightLayout";

/** In points; about 0.24 mm on a phone. A barcode with thinner bars is turned lengthwise. */
const MIN_UPRIGHT_MODULE_SIZE = 1.5;

const MENU_OPTIONS = [
  { value: "edit", label: "Edit card", icon: "pencil-outline" },
  { value: "copy", label: "Copy number", icon: "content-copy" },
  { value: "delete", label: "Delete card", icon: "trash-can-outline", isDestructive: true },
] as const;

type CardDisplayProps = { card: LoyaltyCard; onEdit: () => void; onDeleted: () => void };

export function CardDisplay({ card, onEdit, onDeleted }: CardDisplayProps) {
  const { width } = useWindowDimensions();
  const offers = useStoreOffers(card.storeName);
  const copyText = useCopyText();
  const isBrightnessRaised = useMaxBrightness();
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | "coupons" | null>(null);
  useCardUseRecording(card);

  const symbol = encodeBarcode(card.number, card.format);
  const uprightModuleSize = fitModuleSize(symbol, getUprightPanelWidth(width), PixelRatio.get());
  const closeSheet = () => setOpenSheet(null);
  const menuActions = {
    edit: onEdit,
    copy: () => copyText(card.number, "Number copied"),
    delete: () => setOpenSheet("delete"),
  };
  const couponsLabel = `${formatCount(offers.length, "coupon")} for this store`;
  const layoutProps = {
    card,
    symbol,
    menuButton: (
      <IconButton
        icon="dots-horizontal"
        label="Card options"
        color="white"
        onPress={() => setOpenSheet("menu")}
      />
    ),
    coupons:
      offers.length > 0 ? { label: couponsLabel, onPress: () => setOpenSheet("coupons") } : null,
  };

  return (
    <>
      {uprightModuleSize < MIN_UPRIGHT_MODULE_SIZE ? (
        <LengthwiseLayout {...layoutProps} />
      ) : (
        <UprightLayout {...layoutProps} isBrightnessRaised={isBrightnessRaised} />
      )}
      <OptionSheet
        isOpen={openSheet === "menu"}
        title={card.storeName}
        options={MENU_OPTIONS}
        onSelect={(action) => menuActions[action]()}
        onClose={closeSheet}
      />
      <DeleteCardSheet
        card={card}
        isOpen={openSheet === "delete"}
        onClose={closeSheet}
        onDeleted={onDeleted}
      />
      <StoreOffersSheet
        storeName={card.storeName}
        offers={offers}
        isOpen={openSheet === "coupons"}
        onClose={closeSheet}
      />
    </>
  );
}
