import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_SEARCH_LENGTH, useProductSearch } from "@api/queries/search";
import { ChipRow } from "@components/buttons/ChipRow";
import { SearchField } from "@components/forms/SearchField";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { categories, productCategories, type ProductCategory } from "@constants/categories";
import { spacing } from "@constants/theme";

import { NoResults } from "./components/NoResults";
import { RecentProducts } from "./components/RecentProducts";
import { SearchResults } from "./components/SearchResults";

const categoryOptions = [
  { value: undefined, label: "All" },
  ...productCategories.map((value) => ({ value, label: categories[value].label })),
];

export function SearchScreen() {
  const [text, setText] = useState("");
  const [category, setCategory] = useState<ProductCategory | undefined>(undefined);
  const search = useProductSearch(text, category);

  return (
    <ScreenFrame title="Search">
      <View style={styles.controls}>
        <SearchField
          label="Search products"
          placeholder="Name, brand or barcode"
          maxLength={MAX_SEARCH_LENGTH}
          isUpdating={search.query.isPlaceholderData && search.query.isFetching}
          value={text}
          onChangeText={setText}
        />
        <ChipRow
          label="Category"
          options={categoryOptions}
          value={category}
          onChange={setCategory}
        />
      </View>
      {search.isActive ? (
        <SearchResults
          search={search}
          emptyState={
            <NoResults
              searchText={search.searchText}
              category={category}
              onClearCategory={() => setCategory(undefined)}
            />
          }
        />
      ) : (
        <RecentProducts />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
