import { type QueryKey, QueryObserver } from "@tanstack/react-query";

import { CallError } from "@api/errors";
import { queryKeys } from "@api/queryKeys";

import { createKeyValueStorage } from "../../test/fakes/keyValueStorage";
import { MAX_CACHED_PRODUCTS } from "./CacheStorage";
import { PersistentQueryCache } from "./PersistentQueryCache";

const CARDS_KEY = queryKeys.account("cards");
const PRODUCT_KEY = queryKeys.product("4600000000015");
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

let rows: Map<string, string>;

function openCache(accountId: string | null) {
  const cache = new PersistentQueryCache(createKeyValueStorage(rows), () => {});
  cache.switchAccount(accountId);
  return cache;
}

/** Observes `queryKey` as a screen would, until everything has settled, and returns its data. */
async function viewQuery(cache: PersistentQueryCache, queryKey: QueryKey, response: object) {
  const queryFn = async () => {
    if (response instanceof Error) throw response;
    return response;
  };
  const observer = new QueryObserver(cache.client, { queryKey, queryFn });
  const unsubscribe = observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(1000);
  unsubscribe();
  return observer.getCurrentResult().data;
}

const viewOfflineAfterRestart = (accountId: string | null, queryKey: QueryKey) =>
  viewQuery(openCache(accountId), queryKey, new CallError("network"));

beforeEach(() => {
  jest.useFakeTimers();
  rows = new Map();
});
afterEach(() => jest.useRealTimers());

it("serves stored data offline after a restart, however old it is", async () => {
  await viewQuery(openCache("anna"), CARDS_KEY, { count: 1 });

  jest.setSystemTime(Date.now() + YEAR_MS);

  expect(await viewOfflineAfterRestart("anna", CARDS_KEY)).toEqual({ count: 1 });
});

it("refreshes restored data", async () => {
  await viewQuery(openCache("anna"), CARDS_KEY, { count: 1 });

  expect(await viewQuery(openCache("anna"), CARDS_KEY, { count: 2 })).toEqual({ count: 2 });
});

it("stores data that is set by hand", async () => {
  openCache("anna").client.setQueryData(CARDS_KEY, { count: 1 });
  await jest.advanceTimersByTimeAsync(0);

  expect(await viewOfflineAfterRestart("anna", CARDS_KEY)).toEqual({ count: 1 });
});

it.each([queryKeys.search, queryKeys.moderation])("does not store %s queries", async (rootKey) => {
  await viewQuery(openCache("anna"), [rootKey, "milk"], { items: [] });

  expect(rows.size).toBe(0);
});

it("forgets a record that the server no longer has", async () => {
  const body = { error: { code: "product_not_found", message: "Not found" } };
  await viewQuery(openCache(null), PRODUCT_KEY, { name: "Kefir" });

  await viewQuery(openCache("anna"), PRODUCT_KEY, new CallError("http", { status: 404, body }));

  expect(await viewOfflineAfterRestart("anna", PRODUCT_KEY)).toBeUndefined();
});

it.each(["", "{", "null", "[]", '{"state":{"data":7}}'])(
  "fetches past the corrupt row %j",
  async (text) => {
    await viewQuery(openCache("anna"), PRODUCT_KEY, { name: "Old" });
    rows.forEach((_value, key) => rows.set(key, text));

    expect(await viewQuery(openCache("anna"), PRODUCT_KEY, { name: "New" })).toEqual({
      name: "New",
    });
  },
);

describe("accounts", () => {
  it.each(["boris", null])("shows nothing of a member's to %s", async (otherAccountId) => {
    const cache = openCache("anna");
    await viewQuery(cache, PRODUCT_KEY, { ownReview: "Tasty" });

    cache.switchAccount(otherAccountId);

    expect(await viewQuery(cache, PRODUCT_KEY, new CallError("network"))).toBeUndefined();
  });

  it("drops a response that arrives after the account has changed", async () => {
    const cache = openCache("anna");
    const queryFn = () => new Promise((resolve) => setTimeout(resolve, 500, { owner: "anna" }));
    new QueryObserver(cache.client, { queryKey: CARDS_KEY, queryFn }).subscribe(() => {});
    await jest.advanceTimersByTimeAsync(100);

    cache.switchAccount("boris");
    await jest.advanceTimersByTimeAsync(1000);

    expect(cache.client.getQueryData(CARDS_KEY)).toBeUndefined();
    expect(rows.size).toBe(0);
  });

  it.each([[PRODUCT_KEY], [queryKeys.config]])(
    "keeps a guest's %j readable after sign-in",
    async (queryKey) => {
      await viewQuery(openCache(null), queryKey, { isPublic: true });

      expect(await viewOfflineAfterRestart("anna", queryKey)).toEqual({ isPublic: true });
    },
  );
});

describe("a guest's product that is on screen at sign-in", () => {
  const GUEST_PRODUCT = { isThanked: false };
  const MEMBER_PRODUCT = { isThanked: true };

  async function observeAsGuest() {
    const cache = openCache(null);
    const queryFn = jest
      .fn()
      .mockResolvedValueOnce(GUEST_PRODUCT)
      .mockResolvedValue(MEMBER_PRODUCT);
    const observer = new QueryObserver(cache.client, { queryKey: PRODUCT_KEY, queryFn });
    observer.subscribe(() => {});
    await jest.advanceTimersByTimeAsync(0);
    return { cache, queryFn, getData: () => observer.getCurrentResult().data };
  }

  async function signIn(cache: PersistentQueryCache) {
    cache.switchAccount("anna");
    void cache.fetchOutdatedQueries();
    await jest.advanceTimersByTimeAsync(1000);
  }

  it("stays in memory", async () => {
    const { cache, getData } = await observeAsGuest();

    cache.switchAccount("anna");

    expect(getData()).toEqual(GUEST_PRODUCT);
  });

  it("is fetched again for the member, even while the guest's refetch is in flight", async () => {
    const { cache, queryFn, getData } = await observeAsGuest();
    queryFn.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 500, GUEST_PRODUCT)));
    void cache.refreshAll();
    await jest.advanceTimersByTimeAsync(100);

    await signIn(cache);

    expect(getData()).toEqual(MEMBER_PRODUCT);
  });

  it("is emptied at sign-out", async () => {
    const { cache, getData } = await observeAsGuest();
    await signIn(cache);

    cache.switchAccount(null);

    expect(getData()).toBeUndefined();
  });
});

describe("eviction", () => {
  const getProductKey = (index: number) => queryKeys.product(String(4600000000000 + index));

  async function viewProducts(cache: PersistentQueryCache, firstIndex: number, lastIndex: number) {
    for (let index = firstIndex; index <= lastIndex; index++) {
      await viewQuery(cache, getProductKey(index), { index });
    }
  }

  it("evicts every row of the least recently viewed product past the limit, and nothing else", async () => {
    const cache = openCache("anna");
    const reviewsKey = [...getProductKey(2), "reviews"];
    await viewQuery(cache, CARDS_KEY, { count: 1 });
    await viewQuery(cache, reviewsKey, { items: [] });
    await viewProducts(cache, 1, MAX_CACHED_PRODUCTS);

    const restartedCache = openCache("anna");
    await viewProducts(restartedCache, 1, 1);
    await viewProducts(restartedCache, MAX_CACHED_PRODUCTS + 1, MAX_CACHED_PRODUCTS + 1);

    expect(await viewOfflineAfterRestart("anna", getProductKey(2))).toBeUndefined();
    expect(await viewOfflineAfterRestart("anna", reviewsKey)).toBeUndefined();
    expect(await viewOfflineAfterRestart("anna", getProductKey(1))).toEqual({ index: 1 });
    expect(await viewOfflineAfterRestart("anna", getProductKey(3))).toEqual({ index: 3 });
    expect(await viewOfflineAfterRestart("anna", CARDS_KEY)).toEqual({ count: 1 });
  });
});

describe("a query on screen whose first fetch fails", () => {
  async function observeForOneMinute(firstError: CallError) {
    const queryFn = jest.fn().mockRejectedValueOnce(firstError).mockResolvedValue({ count: 1 });
    const observer = new QueryObserver(openCache(null).client, { queryKey: PRODUCT_KEY, queryFn });
    const unsubscribe = observer.subscribe(() => {});
    await jest.advanceTimersByTimeAsync(60_000);
    unsubscribe();
    return { data: observer.getCurrentResult().data, fetchCount: queryFn.mock.calls.length };
  }

  it("is refetched after a timeout, until it has data", async () => {
    const result = await observeForOneMinute(new CallError("timeout"));

    expect(result).toEqual({ data: { count: 1 }, fetchCount: 2 });
  });

  it("is not refetched after a server error", async () => {
    const result = await observeForOneMinute(new CallError("http", { status: 500, body: null }));

    expect(result).toEqual({ data: undefined, fetchCount: 1 });
  });
});
