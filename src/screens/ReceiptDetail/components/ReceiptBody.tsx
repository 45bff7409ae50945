import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import type { Receipt, ReceiptItem } from "@api/queries/receiptOverlay";
import { fetchReceiptItems, renameReceiptStore, updateReceiptItem } from "@api/writes/receipts";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { CardGroupItem } from "@components/layout/CardGroup";
import { screenStyles } from "@components/layout/ScreenFrame";
import { QueryErrorState, type RetryableQuery } from "@components/queries/QueryErrorState";
import { CategorySheet } from "@components/sheets/CategorySheet";
import { SectionHeading } from "@components/typography/SectionHeading";
import type { Category } from "@constants/categories";
import { spacing } from "@constants/theme";
import { useWriteQueue } from "@hooks/useWriteQueue";
import { formatCount } from "@utils/text";

import { BlacklistedItems } from "./BlacklistedItems";
import { FetchStatus } from "./FetchStatus";
import { ItemRow } from "./ItemRow";
import { ReceiptFooter } from "./ReceiptFooter";
import { ReceiptHeader } from "./ReceiptHeader";
import { SavingsNotice } from "./SavingsNotice";

type ReceiptBodyProps = { receipt: Receipt; query: RetryableQuery & { isError: boolean } };

/** A stored or queued receipt with all its editing. Receipt Confirm shows it after "Fetch items". */
export function ReceiptBody({ receipt, query }: ReceiptBodyProps) {
  const navigation = useNavigation();
  const { enqueue } = useWriteQueue();
  const [categorizedItem, setCategorizedItem] = useState<ReceiptItem | null>(null);
  const { items = [], itemCount, savings } = receipt;
  const areItemsMissing = items.length < itemCount;

  const fetchItems = () => void enqueue(fetchReceiptItems, { receipt });
  const openItemEditor = (itemId?: string) =>
    navigation.navigate("ReceiptItemEditor", { receiptId: receipt.id, itemId });

  function saveCategory({ id, name }: ReceiptItem, category: Category) {
    void enqueue(updateReceiptItem, { receipt, itemId: id, itemName: name, changes: { category } });
  }

  const missingItemsState = query.isError ? (
    <QueryErrorState query={query} isCompact />
  ) : (
    <Skeleton label="Loading items">
      <SkeletonRows count={Math.min(itemCount, 6)} leading="none" />
    </Skeleton>
  );

  return (
    <>
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardGroupItem index={index} count={items.length}>
            <ItemRow
              item={item}
              onEdit={() => openItemEditor(item.id)}
              onChangeCategory={() => setCategorizedItem(item)}
            />
          </CardGroupItem>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReceiptHeader
              receipt={receipt}
              onRenameStore={(storeName) => enqueue(renameReceiptStore, { receipt, storeName })}
            />
            <BlacklistedItems items={items} />
            {savings && <SavingsNotice savings={savings} itemCount={itemCount} />}
            <FetchStatus receipt={receipt} onFetch={fetchItems} onAddItem={openItemEditor} />
            {itemCount > 0 && <SectionHeading title={formatCount(itemCount, "item")} />}
          </View>
        }
        ListFooterComponent={
          areItemsMissing ? (
            missingItemsState
          ) : (
            <ReceiptFooter
              receipt={receipt}
              onFetch={fetchItems}
              onAddItem={() => openItemEditor()}
            />
          )
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.content}
      />
      {categorizedItem && (
        <CategorySheet
          isOpen
          message={`Remembered for “${categorizedItem.name}” on your next receipts.`}
          selectedCategory={categorizedItem.category}
          onSelect={(category) => saveCategory(categorizedItem, category)}
          onClose={() => setCategorizedItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
