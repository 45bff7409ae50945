import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { ProductSummary } from "@api/queries/products";
import type { Receipt, ReceiptItem } from "@api/queries/receiptOverlay";
import { Button } from "@components/buttons/Button";
import { IconButton } from "@components/buttons/IconButton";
import { useToast } from "@components/feedback/ToastProvider";
import { FormTextField } from "@components/forms/FormTextField";
import { SelectField } from "@components/forms/SelectField";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { CategorySheet } from "@components/sheets/CategorySheet";
import { ConfirmSheet } from "@components/sheets/ConfirmSheet";
import { categories } from "@constants/categories";
import { spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useMoney } from "@hooks/useMoney";
import { useUnsavedChangesGuard } from "@hooks/useUnsavedChangesGuard";

import { useItemWrites } from "../hooks/useItemWrites";
import { getDefaultValues, itemFormSchema } from "../itemForm";
import { ProductPickerSheet } from "./ProductPickerSheet";

type ItemFormProps = { title: string; receipt: Receipt; item: ReceiptItem | undefined };

export function ItemForm({ title, receipt, item }: ItemFormProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { currencySymbol } = useMoney();
  const { isLargeText } = useLayoutSize();
  const { saveItem, deleteItem } = useItemWrites(receipt);
  const [openSheet, setOpenSheet] = useState<"category" | "product" | "deletion" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const {
    control,
    getValues,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({ resolver: zodResolver(itemFormSchema), defaultValues: getDefaultValues(item) });
  const { value: category, onChange: setCategory } = useController({
    control,
    name: "category",
  }).field;
  const { value: product, onChange: setProduct } = useController({
    control,
    name: "product",
  }).field;
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(isDirty);

  async function closeAfterWrite(write: Promise<boolean>, message: string) {
    if (!(await write)) return;
    showToast({ message });
    allowLeaving();
    navigation.goBack();
  }

  function selectProduct({ id, name }: ProductSummary) {
    closeSheet();
    setProduct({ id, name });
    setCategory(null);
  }

  const submitForm = handleSubmit((values) =>
    closeAfterWrite(saveItem(item, values), "Item saved"),
  );

  return (
    <ScreenFrame
      title={title}
      isScrollable
      action={
        item && (
          <IconButton
            icon="trash-can-outline"
            label="Delete item"
            onPress={() => setOpenSheet("deletion")}
          />
        )
      }
      bottomBar={<Button label="Save item" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label="Name" autoFocus={!item} />
      <View style={[styles.numbers, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.column}>
          <FormTextField control={control} name="qty" label="Quantity" inputMode="decimal" />
        </View>
        <View style={!isLargeText && styles.column}>
          <FormTextField
            control={control}
            name="sumMinor"
            label={currencySymbol ? `Total, ${currencySymbol}` : "Total"}
            placeholder="0.00"
            inputMode="decimal"
          />
        </View>
      </View>
      <SelectField
        label="Category"
        icon={category ? categories[category].icon : "auto-fix"}
        value={category && categories[category].label}
        placeholder={product ? "Same as the product" : "Automatic"}
        onPress={() => setOpenSheet("category")}
      />
      <SelectField
        label="Product"
        icon="barcode"
        value={product?.name}
        placeholder="Not linked"
        hint="A linked item is checked for lower prices and against the blacklist. Your pick is remembered for this store."
        onPress={() => setOpenSheet("product")}
      />
      {product && (
        <Button
          label="Unlink product"
          icon="link-variant-off"
          variant="text"
          size="small"
          onPress={() => setProduct(null)}
          style={styles.unlinkButton}
        />
      )}
      <CategorySheet
        isOpen={openSheet === "category"}
        selectedCategory={category}
        onSelect={setCategory}
        onClose={closeSheet}
      />
      {openSheet === "product" && (
        <ProductPickerSheet
          itemName={getValues("name")}
          onSelect={selectProduct}
          onClose={closeSheet}
        />
      )}
      {item && (
        <ConfirmSheet
          isOpen={openSheet === "deletion"}
          isDestructive
          title="Delete this item?"
          message="The receipt's total stays the same."
          confirmLabel="Delete"
          onConfirm={() => void closeAfterWrite(deleteItem(item), "Item deleted")}
          onClose={closeSheet}
        />
      )}
      {discardSheet}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  numbers: { gap: spacing.md },
  row: { flexDirection: "row" },
  column: { flex: 1 },
  unlinkButton: { alignSelf: "flex-start" },
});
