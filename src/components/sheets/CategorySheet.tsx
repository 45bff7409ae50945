import { InlineIcon } from "@components/media/InlineIcon";
import {
  categories,
  productCategories,
  type Category,
  type ProductCategory,
} from "@constants/categories";

import { OptionSheet } from "./OptionSheet";

type CategorySheetProps = {
  isOpen: boolean;
  selectedCategory: Category | null;
  onSelect: (category: ProductCategory) => void;
  onClose: () => void;
  message?: string;
};

export function CategorySheet({ selectedCategory, ...sheetProps }: CategorySheetProps) {
  const options = productCategories.map((value) => {
    const { label, icon, color } = categories[value];
    return { value, label, leading: <InlineIcon name={icon} size={22} color={color} /> };
  });
  return (
    <OptionSheet
      {...sheetProps}
      title="Category"
      options={options}
      selectedValue={selectedCategory === "uncategorised" ? null : selectedCategory}
    />
  );
}
