import {
  experimental_createQueryPersister,
  type PersistedQuery,
  PERSISTER_KEY_PREFIX,
} from "@tanstack/query-persist-client-core";
import { hashKey, type Query, QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";
import { z } from "zod";

import { CallError, isNotFoundError } from "@api/errors";
import { getTimeoutRefetchInterval } from "@api/getTimeoutRefetchInterval";
import { queryKeys } from "@api/queryKeys";
import { parseStoredJson } from "@utils/parseStoredJson";

import { CacheStorage } from "./CacheStorage";
import type { KeyValueStorage } from "./keyValueStorage";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

/** Change this when a response changes shape, so that rows in the old shape are discarded. */
const FORMAT_VERSION = "1";
const STALE_TIME_MS = 30_000;
const NETWORK_RETRY_DELAY_MS = 300;
const UNPERSISTED_ROOT_KEYS: unknown[] = [queryKeys.search[0], queryKeys.moderation[0]];

const persistedQuerySchema = z.object({
  buster: z.string(),
  queryHash: z.string(),
  queryKey: z.array(z.unknown()),
  state: z.looseObject({
    data: z.union([z.looseObject({}), z.array(z.unknown()), z.null()]),
    dataUpdatedAt: z.number(),
  }),
});

function isPersisted({ queryKey, meta }: Pick<Query, "queryKey" | "meta">): boolean {
  return meta?.isPersisted ?? !UNPERSISTED_ROOT_KEYS.includes(queryKey[0]);
}

function getStorageKey(queryKey: QueryKey): string {
  return `${PERSISTER_KEY_PREFIX}-${hashKey(queryKey)}`;
}

function createPersister(storage: CacheStorage) {
  return experimental_createQueryPersister({
    storage,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    refetchOnRestore: "always",
    filters: { predicate: isPersisted },
    // The persister deletes a row for which this throws, and fetches instead.
    deserialize: (text) =>
      persistedQuerySchema.parse(JSON.parse(text)) as unknown as PersistedQuery,
  });
}

/** The query client, with each query persisted in its own row under the current account. */
export class PersistentQueryCache {
  readonly client: QueryClient;
  private readonly storage: KeyValueStorage;
  private accountId: string | null = null;
  private cacheStorage: CacheStorage;
  private persister: ReturnType<typeof createPersister>;

  constructor(storage: KeyValueStorage, onError: (error: unknown) => void) {
    this.storage = storage;
    this.cacheStorage = new CacheStorage(storage, null);
    this.persister = createPersister(this.cacheStorage);
    this.client = new QueryClient({
      queryCache: new QueryCache({
        onError: (error, query) => {
          if (!isNotFoundError(error)) return;
          this.cacheStorage.removeItem(getStorageKey(query.queryKey)).catch(onError);
        },
      }),
      defaultOptions: {
        queries: {
          // A call without a network fails at once, which lets a screen show its offline state.
          networkMode: "always",
          staleTime: STALE_TIME_MS,
          retry: (retryCount, error) =>
            retryCount === 0 && error instanceof CallError && error.kind === "network",
          retryDelay: NETWORK_RETRY_DELAY_MS,
          refetchInterval: ({ state }) => getTimeoutRefetchInterval(state),
          refetchOnWindowFocus: false,
          persister: (queryFn, context, query) =>
            this.persister.persisterFn(queryFn, context, query),
        },
        mutations: { networkMode: "always", gcTime: 0 },
      },
    });
    // The persister saves fetched data only; `setQueryData` is saved here.
    this.client.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "success") return;
      if (event.action.manual && isPersisted(event.query)) {
        this.persister.persistQuery(event.query).catch(onError);
      }
    });
  }

  /**
   * Empties the memory and switches to the rows of `accountId`. Starts no fetch.
   *
   * A guest's products are public, so at sign-in they stay in memory, marked as outdated. An open
   * Product screen then stays mounted and keeps its scroll position.
   */
  switchAccount(accountId: string | null): void {
    const isSignIn = this.accountId === null && accountId !== null;
    this.accountId = accountId;
    this.cacheStorage.close();
    this.cacheStorage = new CacheStorage(this.storage, accountId);
    this.persister = createPersister(this.cacheStorage);
    for (const query of this.client.getQueryCache().getAll()) {
      const [rootKey] = query.queryKey;
      // The configuration is the same for every account, and the region is derived from it.
      if (rootKey === queryKeys.config[0]) continue;
      if (isSignIn && rootKey === queryKeys.products[0]) this.invalidateQuery(query);
      else this.resetQuery(query);
    }
  }

  /** Loads a stored query into memory, so that the first render already has its data. */
  async preload(queryKey: QueryKey): Promise<void> {
    const text = await this.cacheStorage.getItem(getStorageKey(queryKey));
    const storedQuery = parseStoredJson(persistedQuerySchema, text);
    if (storedQuery?.buster !== FORMAT_VERSION) return;
    const { data, dataUpdatedAt } = storedQuery.state;
    this.client.setQueryData(queryKey, data, { updatedAt: dataUpdatedAt });
    await this.client.invalidateQueries({ queryKey, refetchType: "none" });
  }

  /** Refetches the matching queries. A response already in flight may predate the change. */
  async refresh(queryKey: QueryKey): Promise<void> {
    await this.client.cancelQueries({ queryKey, type: "active" });
    await this.client.invalidateQueries({ queryKey });
  }

  /** Refetches what is on screen and marks the rest stale, reusing fetches in flight. */
  async refreshAll(): Promise<void> {
    await this.client.invalidateQueries({}, { cancelRefetch: false });
  }

  /** Loads the queries on screen that `switchAccount` emptied or marked as outdated. */
  async fetchOutdatedQueries(): Promise<void> {
    await this.client.refetchQueries(
      { type: "active", predicate: ({ state }) => state.data === undefined || state.isInvalidated },
      { cancelRefetch: false },
    );
  }

  async removeStoredQueries(accountId: string | null): Promise<void> {
    await new CacheStorage(this.storage, accountId).clear();
  }

  dispose(): void {
    this.cacheStorage.close();
    this.client.clear();
  }

  /** Also cancels a fetch in flight, which carries the previous token. */
  private invalidateQuery(query: Query): void {
    void query.cancel({ revert: true });
    query.invalidate();
  }

  private resetQuery(query: Query): void {
    if (query.getObserversCount() > 0) query.reset();
    else this.client.getQueryCache().remove(query);
  }
}
