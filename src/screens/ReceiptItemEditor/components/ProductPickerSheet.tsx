import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ProductSummary } from "@api/queries/products";
import { MAX_SEARCH_LENGTH, useProductSearch } from "@api/queries/search";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { SearchField } from "@components/forms/SearchField";
import { Divider } from "@components/layout/Divider";
import { ProductRow } from "@components/products/ProductRow";
import { QueryView } from "@components/queries/QueryView";
import { Sheet } from "@components/sheets/Sheet";
import { spacing } from "@constants/theme";

const INITIAL_WORD_COUNT = 2;

type ProductPickerProps = { itemName: string; onSelect: (product: ProductSummary) => void };

export function ProductPickerSheet({
  onClose,
  ...pickerProps
}: ProductPickerProps & { onClose: () => void }) {
  return (
    <Sheet isOpen isFullHeight title="Link a product" onClose={onClose}>
      <ProductPicker {...pickerProps} />
    </Sheet>
  );
}

/** A whole till line rarely matches, because of its abbreviations and article numbers. */
function getInitialSearchText(itemName: string): string {
  const words = itemName.match(/\p{L}{3,}/gu) ?? [];
  return words.slice(0, INITIAL_WORD_COUNT).join(" ");
}

function ProductPicker({ itemName, onSelect }: ProductPickerProps) {
  const [text, setText] = useState(getInitialSearchText(itemName));
  const { query, isActive } = useProductSearch(text);

  return (
    <>
      <SearchField
        label="Search products"
        placeholder="Name, brand or barcode"
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {isActive ? (
        <QueryView
          query={query}
          isCompact
          skeleton={
            <Skeleton label="Searching">
              <SkeletonRows count={4} leading="thumbnail" />
            </Skeleton>
          }
        >
          {(products) =>
            products.length === 0 ? (
              <EmptyState
                isCompact
                icon="magnify"
                title="No products found"
                message="Try fewer words, or type the barcode."
              />
            ) : (
              <View style={styles.results}>
                {products.map((product, index) => (
                  <Fragment key={product.id}>
                    {index > 0 && <Divider isInset />}
                    <ProductRow product={product} onPress={() => onSelect(product)} />
                  </Fragment>
                ))}
              </View>
            )
          }
        </QueryView>
      ) : (
        <EmptyState
          isCompact
          icon="magnify"
          title="Find the product"
          message="Type its name, brand or barcode."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ results: { marginHorizontal: -spacing.lg } });
