import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { ReviewedProduct } from "@api/writes/reviews";
import { IconButton } from "@components/buttons/IconButton";
import { OptionSheet } from "@components/sheets/OptionSheet";

import { DeleteReviewSheet } from "./DeleteReviewSheet";

const OPTIONS = [
  { value: "edit", label: "Edit review", icon: "pencil-outline" },
  { value: "delete", label: "Delete review", icon: "trash-can-outline", isDestructive: true },
] as const;

/** The button that offers to edit or delete the member's review of `product`. */
export function OwnReviewMenu({ product }: { product: ReviewedProduct }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function handleSelect(action: "edit" | "delete") {
    if (action === "edit") navigation.navigate("ReviewEditor", { gtin: product.id });
    else setOpenSheet("delete");
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color="muted"
        label={`Options for your review of ${product.name}`}
        onPress={() => setOpenSheet("menu")}
      />
      <OptionSheet
        isOpen={openSheet === "menu"}
        title="Your review"
        options={OPTIONS}
        onSelect={handleSelect}
        onClose={closeSheet}
      />
      {openSheet === "delete" && <DeleteReviewSheet product={product} onClose={closeSheet} />}
    </>
  );
}
