import { useNavigation } from "@react-navigation/native";

import type { ButtonProps } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { categories, type ProductCategory } from "@constants/categories";
import { hasValidCheckDigit, normalizeGtin } from "@utils/gtin";

type NoResultsProps = {
  searchText: string;
  category: ProductCategory | undefined;
  onClearCategory: () => void;
};

export function NoResults({ searchText, category, onClearCategory }: NoResultsProps) {
  const navigation = useNavigation();

  function getAdvice(): { message: string; action: ButtonProps } {
    if (category) {
      return {
        message: `Nothing in ${categories[category].label} matches.`,
        action: { label: "Search all categories", onPress: onClearCategory },
      };
    }
    const gtin = normalizeGtin(searchText);
    if (gtin && hasValidCheckDigit(gtin)) {
      return {
        message: "No product in the catalogue has this barcode.",
        action: {
          label: "Check this barcode",
          onPress: () => navigation.navigate("Product", { gtin }),
        },
      };
    }
    return {
      message: "Check the spelling, or try fewer words.",
      action: {
        label: "Scan the barcode",
        icon: "barcode-scan",
        onPress: () => navigation.navigate("Tabs", { screen: "Scan" }),
      },
    };
  }

  return (
    <EmptyState icon="magnify-close" tone="accent" title="No products found" {...getAdvice()} />
  );
}
