/** The part of AsyncStorage that the write queue and the query cache use. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}
