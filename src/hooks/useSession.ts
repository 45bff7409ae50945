import { useServices } from "@contexts/ServicesContext";

import { useStoreValue } from "./useStoreValue";

export function useSession() {
  const session = useStoreValue(useServices().accounts.account)?.session;
  return {
    isSignedIn: session !== undefined,
    accountId: session?.accountId ?? null,
    isModerator: session?.role === "moderator",
  };
}
