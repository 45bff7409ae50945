import { useServices } from "@contexts/ServicesContext";

import { useStoreValue } from "./useStoreValue";

/** False while the phone has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useStoreValue(useServices().connectivity.isOnline);
}
