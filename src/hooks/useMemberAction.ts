import { useNavigation } from "@react-navigation/native";

import { useServices } from "@contexts/ServicesContext";

/** Returns a function that runs an action at once for a member, and after sign-in for a guest. */
export function useMemberAction() {
  const navigation = useNavigation();
  const { accounts, actionAfterSignIn } = useServices();

  return function runAsMember(action: () => unknown, signInReason?: string): void {
    if (accounts.account.get()) {
      action();
    } else {
      actionAfterSignIn.set(action);
      navigation.navigate("SignIn", { reason: signInReason });
    }
  };
}
