import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { CallError, getErrorMessage } from "@api/errors";
import type { Schemas } from "@api/types";
import { Button } from "@components/buttons/Button";
import { useToast } from "@components/feedback/ToastProvider";
import { ScreenBody } from "@components/layout/ScreenFrame";
import { AppText } from "@components/typography/AppText";
import { useServerApi } from "@hooks/useServerApi";

import { useCountdown } from "../hooks/useCountdown";
import { CODE_LENGTH, CodeField } from "./CodeField";
import { StepIntro } from "./StepIntro";

const RESEND_DELAY_SECONDS = 30;

type CodeStepProps = {
  email: string;
  onVerified: (verification: Schemas["SignIn"]) => Promise<void>;
  onChangeEmail: () => void;
};

export function CodeStep({ email, onVerified, onChangeEmail }: CodeStepProps) {
  const api = useServerApi();
  const showToast = useToast();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);

  const verification = useMutation({
    mutationFn: async (enteredCode: string) =>
      onVerified(await api.post("/auth/verify", { body: { email, code: enteredCode } })),
    onError: (error) => {
      setErrorMessage(getErrorMessage(error));
      // A refused code makes room for the next one. After a failed connection it can be sent again.
      if (error instanceof CallError && error.status === 400) setCode("");
    },
  });

  const resend = useMutation({
    mutationFn: () => api.post("/auth/code", { body: { email } }),
    onSuccess: () => {
      restart();
      setCode("");
      setErrorMessage(undefined);
      showToast({ message: "New code sent" });
    },
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function handleCodeChange(newCode: string) {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === CODE_LENGTH) verification.mutate(newCode);
  }

  function submitCode() {
    if (code.length === CODE_LENGTH) verification.mutate(code);
    else setErrorMessage(`Enter all ${CODE_LENGTH} digits.`);
  }

  return (
    <ScreenBody
      isScrollable
      bottomBar={
        <Button label="Continue" isLoading={verification.isPending} onPress={submitCode} />
      }
    >
      <StepIntro icon="email-check-outline" title="Check your email">
        Enter the {CODE_LENGTH}-digit code we sent to <AppText weight="semibold">{email}</AppText>
      </StepIntro>
      <CodeField code={code} error={errorMessage} onChange={handleCodeChange} />
      {remainingSeconds > 0 ? (
        <AppText variant="small" color="muted" align="center">
          No email? You can ask again in {remainingSeconds} s
        </AppText>
      ) : (
        <Button
          label="Send a new code"
          variant="text"
          size="small"
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      )}
      <Button label="Use another email" variant="text" size="small" onPress={onChangeEmail} />
    </ScreenBody>
  );
}
