import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm, type FieldErrors } from "react-hook-form";
import { Keyboard } from "react-native";

import { Button } from "@components/buttons/Button";
import { Notice } from "@components/feedback/Notice";
import { useToast } from "@components/feedback/ToastProvider";
import { FormTextField } from "@components/forms/FormTextField";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { useUnsavedChangesGuard } from "@hooks/useUnsavedChangesGuard";
import type { RootScreenProps } from "@navigation/routes";

import { CategoryField } from "./components/CategoryField";
import { PhotoField } from "./components/PhotoField";
import { useSubmitProduct } from "./hooks/useSubmitProduct";
import { productFormSchema, type ProductFormValues } from "./productFormSchema";

/** An invalid text field takes the focus. The category's error could be behind the keyboard. */
function revealCategoryError({ name, brand }: FieldErrors) {
  if (!name && !brand) Keyboard.dismiss();
}

export function AddProductScreen({ navigation, route }: RootScreenProps<"AddProduct">) {
  const { gtin } = route.params;
  const submitProduct = useSubmitProduct(gtin);
  const showToast = useToast();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: { name: "", brand: "", category: null, photoUri: null },
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  async function saveForm(values: ProductFormValues) {
    if (await submitProduct(values)) {
      showToast({ message: "Thanks! A moderator will check it." });
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <ScreenFrame
      title="Add product"
      isScrollable
      bottomBar={
        <Button
          label="Send for review"
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(saveForm, revealCategoryError)}
        />
      }
    >
      <Notice
        icon="barcode"
        title={gtin}
        message="Everyone will see this product once a moderator has checked it."
      />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="e.g. Kefir 1%, 900 ml"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("brand")}
      />
      <FormTextField
        control={control}
        name="brand"
        label="Brand (optional)"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <CategoryField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="photoUri"
        render={({ field }) => <PhotoField uri={field.value} onChange={field.onChange} />}
      />
      {discardSheet}
    </ScreenFrame>
  );
}
