import { saveDisplayName } from "@api/writes/account";
import { Button } from "@components/buttons/Button";
import { FormTextField } from "@components/forms/FormTextField";
import { FormSheet } from "@components/sheets/FormSheet";
import { useDisplayNameForm } from "@hooks/useDisplayNameForm";
import { useWriteQueue } from "@hooks/useWriteQueue";

type DisplayNameSheetProps = { displayName: string; onClose: () => void };

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps) {
  const { enqueue } = useWriteQueue();
  const { form, fieldProps } = useDisplayNameForm(displayName);
  const { isDirty, isSubmitting } = form.formState;

  const saveName = form.handleSubmit(async (values) => {
    if (values.displayName === displayName || (await enqueue(saveDisplayName, values))) onClose();
  });

  return (
    <FormSheet title="Your name" isDirty={isDirty} onClose={onClose}>
      <FormTextField {...fieldProps} onSubmitEditing={() => saveName()} />
      <Button label="Save name" isLoading={isSubmitting} onPress={saveName} />
    </FormSheet>
  );
}
