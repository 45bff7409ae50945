import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@components/buttons/Button";
import { FormTextField } from "@components/forms/FormTextField";
import { FormSheet } from "@components/sheets/FormSheet";
import { storeNameSchema } from "@utils/storeNameSchema";

const formSchema = z.object({ storeName: storeNameSchema });

type StoreNameSheetProps = {
  storeName: string | null;
  /** Resolves with whether the name was saved. */
  onSave: (storeName: string) => Promise<boolean>;
  onClose: () => void;
};

export function StoreNameSheet({ storeName, onSave, onClose }: StoreNameSheetProps) {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(formSchema), defaultValues: { storeName: storeName ?? "" } });
  const submitForm = handleSubmit(async (values) => {
    if (await onSave(values.storeName)) onClose();
  });

  return (
    <FormSheet title="Store" isDirty={isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="storeName"
        label="Store name"
        hint="Later receipts from this checkout will get the same name."
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Save name" onPress={submitForm} />
    </FormSheet>
  );
}
