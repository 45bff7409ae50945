import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { queryKeys } from "@api/queryKeys";
import type { Schemas } from "@api/types";
import { useServices } from "@contexts/ServicesContext";

/** Returns a function that starts the session, closes the screen and resumes the guest's action. */
export function useCompleteSignIn() {
  const navigation = useNavigation();
  const { accounts, actionAfterSignIn, queryCache } = useServices();

  // Leaving without signing in abandons the action.
  useEffect(() => () => actionAfterSignIn.set(null), [actionAfterSignIn]);

  return async function completeSignIn({ token, user }: Schemas["SignIn"]) {
    await accounts.signIn(token);
    queryCache.client.setQueryData(queryKeys.account("profile"), user);
    if (!navigation.isFocused()) return;
    const action = actionAfterSignIn.get();
    navigation.goBack();
    action?.();
  };
}
