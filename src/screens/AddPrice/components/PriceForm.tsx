import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { endOfDay, parseISO, subDays } from "date-fns";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import type { z } from "zod";

import { useRecentStoreName } from "@api/queries/prices";
import { useProduct } from "@api/queries/products";
import { submitPrice } from "@api/writes/prices";
import { Button } from "@components/buttons/Button";
import { useToast } from "@components/feedback/ToastProvider";
import { DateField } from "@components/forms/DateField";
import { FormTextField } from "@components/forms/FormTextField";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { ProductHeading } from "@components/products/ProductHeading";
import { RegionButton } from "@components/regions/RegionButton";
import { AppText } from "@components/typography/AppText";
import { typography } from "@constants/theme";
import { useIsOnline } from "@hooks/useIsOnline";
import { useMoney } from "@hooks/useMoney";
import { useToday } from "@hooks/useToday";
import { useUnsavedChangesGuard } from "@hooks/useUnsavedChangesGuard";
import { useWriteQueue } from "@hooks/useWriteQueue";
import { createRecordId } from "@utils/createRecordId";
import { formatIsoDate } from "@utils/dates";

import { priceFormSchema } from "../priceFormSchema";
import { StoreField } from "./StoreField";

/** An older price would count towards neither the average nor the comparison. */
const MAX_AGE_DAYS = 90;

type PriceFormProps = { gtin: string; regionId: string; regionName: string; storeName?: string };

export function PriceForm({ gtin, regionId, regionName, storeName }: PriceFormProps) {
  const navigation = useNavigation();
  const product = useProduct(gtin).data;
  const { currencySymbol, formatMoney } = useMoney();
  const { enqueue } = useWriteQueue();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const recentStoreName = useRecentStoreName(regionId);
  const today = parseISO(useToday());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: {
      amount: "",
      storeName: storeName ?? recentStoreName ?? "",
      observedAt: formatIsoDate(today),
    },
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  async function savePrice({ amount, ...fields }: z.output<typeof priceFormSchema>) {
    const isQueued = await enqueue(submitPrice, {
      ...fields,
      id: createRecordId(),
      productId: gtin,
      productName: product?.name,
      region: regionId,
      amountMinor: amount,
    });
    if (!isQueued) return;
    showToast({
      message: isOnline ? "Price saved" : "Price saved. It will be sent once you're online.",
    });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <ScreenFrame
      title="Add price"
      isScrollable
      action={<RegionButton />}
      bottomBar={
        <Button
          label="Save price"
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(savePrice)}
        />
      }
    >
      <ProductHeading
        title={product?.name ?? `Barcode ${gtin}`}
        subtitle={product?.brand}
        imageUrl={product?.imageUrl}
        category={product?.category}
      />
      <FormTextField
        control={control}
        name="amount"
        label="Price"
        inputMode="decimal"
        autoFocus
        hint={
          product?.avgPrice
            ? `The average in ${regionName} is ${formatMoney(product.avgPrice)}.`
            : "The shelf price for one item."
        }
        inputStyle={styles.amount}
        trailing={
          <AppText variant="title" color="muted">
            {currencySymbol}
          </AppText>
        }
      />
      <Controller
        control={control}
        name="storeName"
        render={({ field, fieldState }) => (
          <StoreField
            regionId={regionId}
            regionName={regionName}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="observedAt"
        render={({ field }) => (
          <DateField
            label="Date"
            value={field.value}
            minimumDate={subDays(today, MAX_AGE_DAYS)}
            maximumDate={endOfDay(today)}
            onChange={field.onChange}
          />
        )}
      />
      <AppText variant="caption" color="muted">
        Your name is not shown with the price. A second price for the same store and day replaces
        your first.
      </AppText>
      {discardSheet}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 62, fontSize: typography.display.fontSize, fontWeight: "700" },
});
