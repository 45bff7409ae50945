import type { KeyValueStorage } from "@offline/keyValueStorage";

/** An AsyncStorage stand-in that runs under plain Node. */
export function createKeyValueStorage(rows = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null] as const),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}
