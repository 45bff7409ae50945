import { useSyncExternalStore } from "react";

import type { ReadonlyStore } from "@utils/createStore";

export function useStoreValue<Value>(store: ReadonlyStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.get);
}
