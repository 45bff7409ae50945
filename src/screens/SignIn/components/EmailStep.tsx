import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { getErrorMessage } from "@api/errors";
import { Button } from "@components/buttons/Button";
import { FormTextField } from "@components/forms/FormTextField";
import { ScreenBody } from "@components/layout/ScreenFrame";
import { useServerApi } from "@hooks/useServerApi";

import { StepIntro } from "./StepIntro";

// Catches slips only. The server decides what is valid, including addresses at Cyrillic domains.
const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, "Enter an email address, like name@example.com."),
});

type EmailStepProps = {
  reason?: string;
  initialEmail: string;
  onCodeSent: (email: string) => void;
};

export function EmailStep({ reason, initialEmail, onCodeSent }: EmailStepProps) {
  const api = useServerApi();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: initialEmail },
  });
  const { isSubmitting } = formState;

  const requestCode = handleSubmit(async ({ email }) => {
    try {
      await api.post("/auth/code", { body: { email } });
      onCodeSent(email);
    } catch (error) {
      setError("email", { message: getErrorMessage(error) });
    }
  });

  return (
    <ScreenBody
      isScrollable
      bottomBar={<Button label="Send code" isLoading={isSubmitting} onPress={requestCode} />}
    >
      <StepIntro icon="email-outline" title="What's your email?">
        {reason ?? "Get a code by email to sign in or create your account."} No password needed.
      </StepIntro>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={isSubmitting ? undefined : () => requestCode()}
      />
    </ScreenBody>
  );
}
