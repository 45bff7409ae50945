import { useState } from "react";

import type { Schemas } from "@api/types";
import { ScreenShell } from "@components/layout/ScreenFrame";
import type { RootScreenProps } from "@navigation/routes";

import { CodeStep } from "./components/CodeStep";
import { EmailStep } from "./components/EmailStep";
import { NameStep } from "./components/NameStep";
import { useCompleteSignIn } from "./hooks/useCompleteSignIn";

type Step =
  | { name: "email" | "code"; email: string }
  | { name: "displayName"; verification: Schemas["SignIn"] };

export function SignInScreen({ route }: RootScreenProps<"SignIn">) {
  const [step, setStep] = useState<Step>({ name: "email", email: "" });
  const completeSignIn = useCompleteSignIn();

  async function handleVerified(verification: Schemas["SignIn"]) {
    // The session starts only once the account has a name, so no screen meets a nameless member.
    if (verification.user.displayName === null) setStep({ name: "displayName", verification });
    else await completeSignIn(verification);
  }

  return (
    <ScreenShell title="Sign in" backButton="close">
      {step.name === "email" && (
        <EmailStep
          reason={route.params?.reason}
          initialEmail={step.email}
          onCodeSent={(email) => setStep({ name: "code", email })}
        />
      )}
      {step.name === "code" && (
        <CodeStep
          email={step.email}
          onVerified={handleVerified}
          onChangeEmail={() => setStep({ name: "email", email: step.email })}
        />
      )}
      {step.name === "displayName" && (
        <NameStep verification={step.verification} onSaved={completeSignIn} />
      )}
    </ScreenShell>
  );
}
