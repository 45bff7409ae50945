import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { addMonths } from "date-fns";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { z } from "zod";

import { getErrorMessage } from "@api/errors";
import { useOfferUpsertMutation, type Offer } from "@api/queries/offers";
import { Button } from "@components/buttons/Button";
import { useToast } from "@components/feedback/ToastProvider";
import { DateField } from "@components/forms/DateField";
import { FormTextField } from "@components/forms/FormTextField";
import { SwitchRow } from "@components/forms/SwitchRow";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { StoreSuggestions } from "@components/stores/StoreSuggestions";
import { sizes } from "@constants/theme";
import { useToday } from "@hooks/useToday";
import { useUnsavedChangesGuard } from "@hooks/useUnsavedChangesGuard";
import { createRecordId } from "@utils/createRecordId";
import { formatIsoDate } from "@utils/dates";

import { MAX_TITLE_LENGTH, offerFormSchema } from "../offerFormSchema";

/** Without `offer`, creates one. Its id is fixed for the visit, so a retry makes no duplicate. */
export function OfferForm({ offer }: { offer?: Offer }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const [offerId] = useState(() => offer?.id ?? createRecordId());
  const upsertMutation = useOfferUpsertMutation(offerId);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(offerFormSchema),
    defaultValues: {
      storeName: offer?.storeName ?? "",
      title: offer?.title ?? "",
      code: offer?.code ?? "",
      url: offer?.url ?? "",
      validUntil: offer?.validUntil ?? formatIsoDate(addMonths(new Date(), 1)),
      active: offer?.active ?? true,
    },
  });
  const [storeName, validUntil, active] = useWatch({
    control,
    name: ["storeName", "validUntil", "active"],
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  function submitOffer(values: z.output<typeof offerFormSchema>) {
    upsertMutation.mutate(values, {
      onSuccess: () => {
        showToast({ message: "Offer saved" });
        allowLeaving();
        navigation.goBack();
      },
      onError: (error) => showToast({ message: getErrorMessage(error), kind: "error" }),
    });
  }

  return (
    <ScreenFrame
      title={offer ? "Edit offer" : "New offer"}
      isScrollable
      bottomBar={
        <Button
          label="Save offer"
          isLoading={upsertMutation.isPending}
          onPress={handleSubmit(submitOffer)}
        />
      }
    >
      <FormTextField
        control={control}
        name="storeName"
        label="Store name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <StoreSuggestions
        typedName={storeName}
        onSelect={(name) => setValue("storeName", name, { shouldDirty: true })}
      />
      <FormTextField
        control={control}
        name="title"
        label="Offer"
        placeholder="e.g. 15% off fruit and vegetables"
        multiline
        characterLimit={MAX_TITLE_LENGTH}
        inputStyle={{ minHeight: sizes.control }}
      />
      <FormTextField
        control={control}
        name="code"
        label="Promo code (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="url"
        label="Partner link (optional)"
        placeholder="https://"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DateField
        label="Last day"
        hint={
          validUntil < today ? "This day has passed, so shoppers don't see the offer." : undefined
        }
        value={validUntil}
        minimumDate={new Date()}
        onChange={(date) => setValue("validUntil", date, { shouldDirty: true })}
      />
      <SwitchRow
        label="Active"
        value={active}
        onValueChange={(value) => setValue("active", value, { shouldDirty: true })}
      />
      {discardSheet}
    </ScreenFrame>
  );
}
