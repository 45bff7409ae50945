import { z } from "zod";

import { queryKeys } from "@api/queryKeys";
import { parseStoredJson } from "@utils/parseStoredJson";

import { type KeyValueStorage, listKeys, removeKeys } from "./keyValueStorage";

export const MAX_CACHED_PRODUCTS = 500;

const GUEST_PREFIX = "cache:guest:";
/** Holds the server's configuration, which is the same for every account. */
const SHARED_PREFIX = "cache:shared:";
const PRODUCT_ORDER_KEY = "productOrder";
/** Matches the persister's key for a product query, which embeds the query key as JSON. */
const PRODUCT_KEY_PATTERN = new RegExp(`\\["${queryKeys.products[0]}","(\\d+)"`);

function findGtin(key: string): string | undefined {
  return PRODUCT_KEY_PATTERN.exec(key)?.[1];
}

/** The query persister's storage for one account, or for the guest. Only products are evicted. */
export class CacheStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private isClosed = false;
  /** The cached GTINs, least recently used first. */
  private productOrder?: Promise<Set<string>>;

  constructor(storage: KeyValueStorage, accountId: string | null) {
    this.storage = storage;
    this.keyPrefix = accountId === null ? GUEST_PREFIX : `cache:account:${accountId}:`;
  }

  async getItem(key: string): Promise<string | null> {
    const value = await this.storage.getItem(this.getStorageKey(key));
    // What a guest viewed is public, and stays readable offline after signing in.
    return value === null && findGtin(key) ? this.storage.getItem(GUEST_PREFIX + key) : value;
  }

  async setItem(key: string, value: string): Promise<void> {
    const gtin = findGtin(key);
    if (gtin) await this.markProductUsed(gtin);
    if (!this.isClosed) await this.storage.setItem(this.getStorageKey(key), value);
  }

  async removeItem(key: string): Promise<void> {
    await this.storage.removeItem(this.getStorageKey(key));
    if (findGtin(key)) await this.storage.removeItem(GUEST_PREFIX + key);
  }

  /** Ignores later saves, such as that of a response that arrives after signing out. */
  close(): void {
    this.isClosed = true;
  }

  async clear(): Promise<void> {
    await removeKeys(this.storage, this.keyPrefix);
  }

  private getStorageKey(key: string): string {
    const isShared = key.endsWith(JSON.stringify(queryKeys.config));
    return (isShared ? SHARED_PREFIX : this.keyPrefix) + key;
  }

  private async markProductUsed(gtin: string): Promise<void> {
    this.productOrder ??= this.loadProductOrder();
    const gtins = await this.productOrder;
    if (this.isClosed || [...gtins].at(-1) === gtin) return;
    gtins.delete(gtin);
    gtins.add(gtin);

    const evictedGtins = [...gtins].slice(0, -MAX_CACHED_PRODUCTS);
    evictedGtins.forEach((evictedGtin) => gtins.delete(evictedGtin));
    if (evictedGtins.length > 0) {
      const keys = await listKeys(this.storage, this.keyPrefix);
      await this.storage.multiRemove(
        keys.filter((key) => evictedGtins.includes(findGtin(key) ?? "")),
      );
    }
    if (this.isClosed) return;
    await this.storage.setItem(this.keyPrefix + PRODUCT_ORDER_KEY, JSON.stringify([...gtins]));
  }

  private async loadProductOrder(): Promise<Set<string>> {
    const [text, keys] = await Promise.all([
      this.storage.getItem(this.keyPrefix + PRODUCT_ORDER_KEY).catch(() => null),
      listKeys(this.storage, this.keyPrefix).catch(() => []),
    ]);
    const orderedGtins = new Set(parseStoredJson(z.array(z.string()), text));
    // Products that a corrupt order row does not list count as the oldest.
    const unorderedGtins = keys
      .flatMap((key) => findGtin(key) ?? [])
      .filter((gtin) => !orderedGtins.has(gtin));
    return new Set([...unorderedGtins, ...orderedGtins]);
  }
}
