import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@components/buttons/Button";
import { FormTextField } from "@components/forms/FormTextField";
import { ConfirmSheet } from "@components/sheets/ConfirmSheet";
import { Sheet } from "@components/sheets/Sheet";
import { MAX_STORE_NAME_LENGTH } from "@utils/storeNames";

const formSchema = z.object({
  storeName: z
    .string()
    .trim()
    .regex(/[\p{L}\p{N}]/u, "Enter the store’s name.")
    .max(MAX_STORE_NAME_LENGTH, `Use up to ${MAX_STORE_NAME_LENGTH} characters.`),
});

type StoreNameSheetProps = {
  storeName: string | null;
  /** Resolves with whether the name was saved. */
  onSave: (storeName: string) => Promise<boolean>;
  onClose: () => void;
};

export function StoreNameSheet({ storeName, onSave, onClose }: StoreNameSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(formSchema), defaultValues: { storeName: storeName ?? "" } });
  const submitForm = handleSubmit(async (values) => {
    if (await onSave(values.storeName)) onClose();
  });

  return (
    <>
      <Sheet
        isOpen={!isConfirmingDiscard}
        title="Store"
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <FormTextField
          control={control}
          name="storeName"
          label="Store name"
          hint="Your next receipts from this till get the same name."
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => void submitForm()}
        />
        <Button label="Save name" onPress={submitForm} />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        isDestructive
        title="Discard changes?"
        message="The store’s name hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
