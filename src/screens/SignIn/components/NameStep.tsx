import { getErrorMessage } from "@api/errors";
import type { Schemas } from "@api/types";
import { Button } from "@components/buttons/Button";
import { FormTextField } from "@components/forms/FormTextField";
import { ScreenBody } from "@components/layout/ScreenFrame";
import { useServices } from "@contexts/ServicesContext";
import { useDisplayNameForm } from "@hooks/useDisplayNameForm";
import { useRegion } from "@hooks/useRegion";

import { StepIntro } from "./StepIntro";

type NameStepProps = {
  verification: Schemas["SignIn"];
  onSaved: (verification: Schemas["SignIn"]) => Promise<void>;
};

export function NameStep({ verification, onSaved }: NameStepProps) {
  const services = useServices();
  const { regionId } = useRegion();
  const { form, fieldProps } = useDisplayNameForm("");
  const { isSubmitting } = form.formState;
  const { token } = verification;

  const saveName = form.handleSubmit(async ({ displayName }) => {
    // A new account keeps the region that its owner was using as a guest.
    const body = { displayName, region: verification.user.region ?? regionId };
    try {
      const user = await services.createApi(() => token).patch("/me", { body });
      await onSaved({ token, user });
    } catch (error) {
      form.setError("displayName", { message: getErrorMessage(error) });
    }
  });

  return (
    <ScreenBody
      isScrollable
      bottomBar={<Button label="Finish" isLoading={isSubmitting} onPress={saveName} />}
    >
      <StepIntro icon="account-outline" title="What should we call you?">
        A first name or a nickname is enough. You can change it later.
      </StepIntro>
      <FormTextField
        {...fieldProps}
        autoFocus
        onSubmitEditing={isSubmitting ? undefined : () => saveName()}
      />
    </ScreenBody>
  );
}
