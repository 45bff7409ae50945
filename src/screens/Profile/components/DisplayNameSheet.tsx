import { saveDisplayName } from "@api/writes/account";
import { Button } from "@components/buttons/Button";
import { FormTextField } from "@components/forms/FormTextField";
import { Sheet } from "@components/sheets/Sheet";
import { useDisplayNameForm } from "@hooks/useDisplayNameForm";
import { useWriteQueue } from "@hooks/useWriteQueue";

type DisplayNameFormProps = { displayName: string; onClose: () => void };

export function DisplayNameSheet({
  isOpen,
  ...formProps
}: DisplayNameFormProps & { isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} title="Your name" onClose={formProps.onClose}>
      <DisplayNameForm {...formProps} />
    </Sheet>
  );
}

function DisplayNameForm({ displayName, onClose }: DisplayNameFormProps) {
  const { enqueue } = useWriteQueue();
  const { form, fieldProps } = useDisplayNameForm(displayName);

  const saveName = form.handleSubmit(async (values) => {
    if (values.displayName === displayName || (await enqueue(saveDisplayName, values))) onClose();
  });

  return (
    <>
      <FormTextField {...fieldProps} onSubmitEditing={() => saveName()} />
      <Button label="Save name" isLoading={form.formState.isSubmitting} onPress={saveName} />
    </>
  );
}
