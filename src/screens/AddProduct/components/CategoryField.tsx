import { useState } from "react";

import { SelectField } from "@components/forms/SelectField";
import { CategorySheet } from "@components/sheets/CategorySheet";
import { categories, type ProductCategory } from "@constants/categories";

type CategoryFieldProps = {
  value: ProductCategory | null;
  error?: string;
  onChange: (category: ProductCategory) => void;
};

export function CategoryField({ value, error, onChange }: CategoryFieldProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const category = value ? categories[value] : undefined;
  return (
    <>
      <SelectField
        label="Category"
        value={category?.label}
        icon={category?.icon}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <CategorySheet
        isOpen={isSheetOpen}
        selectedCategory={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
