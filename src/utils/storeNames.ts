export const MAX_STORE_NAME_LENGTH = 100;

/** Returns the form under which spellings that differ in case, spacing or `ё` are equal. */
export function getStoreNameKey(name: string): string {
  return name.normalize("NFKC").toLowerCase().replace(/\s/g, "").replaceAll("ё", "е");
}
