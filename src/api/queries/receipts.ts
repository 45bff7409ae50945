import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from "@tanstack/react-query";

import { isNotFoundError } from "@api/errors";
import { getTimeoutRefetchInterval } from "@api/getTimeoutRefetchInterval";
import { queryKeys } from "@api/queryKeys";
import type { Schemas } from "@api/types";
import { dismissBlacklistNotice } from "@api/writes/receipts";
import { usePendingWrites } from "@hooks/usePendingWrites";
import { useRegion } from "@hooks/useRegion";
import { useServerApi } from "@hooks/useServerApi";
import { useSession } from "@hooks/useSession";
import { getReceiptMonth } from "@utils/receipts";

import {
  applyReceiptWrites,
  applyWritesToList,
  RECEIPT_WRITES,
  selectWrites,
} from "./receiptOverlay";

/** A fetch ends with a live update; polling covers a socket that is down. */
export const FETCH_POLL_INTERVAL_MS = 2000;

const rootKey = queryKeys.account("receipts");
const receiptKeys = {
  lists: [...rootKey, "list"],
  list: (month: string) => [...rootKey, "list", month],
  detail: (id: string) => [...rootKey, "detail", id],
  status: (id: string) => [...rootKey, "status", id],
  blacklistNotices: [...rootKey, "blacklistNotices"],
};

type ReceiptPages = InfiniteData<Schemas["ReceiptPage"]>;

function flattenPages(data: ReceiptPages | undefined) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

function getPollInterval(receipts: (Schemas["ReceiptSummary"] | undefined)[]) {
  return receipts.some((receipt) => receipt?.state === "fetching") && FETCH_POLL_INTERVAL_MS;
}

function findListedReceipt(queryClient: QueryClient, receiptId: string) {
  return queryClient
    .getQueriesData<ReceiptPages>({ queryKey: receiptKeys.lists })
    .flatMap(([, data]) => flattenPages(data))
    .find(({ id }) => id === receiptId);
}

/** `receipts` holds the loaded pages of `month` with queued changes applied. */
export function useReceipts(month: string) {
  const api = useServerApi();
  const { isSignedIn } = useSession();
  const query = useInfiniteQuery({
    queryKey: receiptKeys.list(month),
    queryFn: ({ pageParam, signal }) =>
      api.get("/receipts", { params: { query: { month, page: pageParam } }, signal }),
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    refetchInterval: ({ state }) =>
      getTimeoutRefetchInterval(state) || getPollInterval(flattenPages(state.data)),
    enabled: isSignedIn,
  });
  const writes = usePendingWrites(RECEIPT_WRITES, query).filter(
    ({ payload }) => getReceiptMonth(payload.receipt) === month,
  );
  return { query, receipts: applyWritesToList(flattenPages(query.data), writes) };
}

/**
 * `receipt` includes queued changes. Until its detail loads, it is the receipt as listed, without
 * `items`. `isMissing` is true once the receipt is known not to exist.
 */
export function useReceipt(receiptId: string) {
  const api = useServerApi();
  const queryClient = useQueryClient();
  const { isSignedIn } = useSession();
  const { regionId } = useRegion();
  const query = useQuery({
    queryKey: receiptKeys.detail(receiptId),
    queryFn: ({ signal }) =>
      api.get("/receipts/{id}", {
        params: { path: { id: receiptId }, query: { region: regionId } },
        signal,
      }),
    refetchInterval: ({ state }) =>
      getTimeoutRefetchInterval(state) ||
      (!isNotFoundError(state.error) && getPollInterval([state.data])),
    enabled: isSignedIn,
  });
  // A 404 is an answer as well: it accounts for the writes that were acknowledged before it.
  const isNotFound = isNotFoundError(query.error);
  const dataUpdatedAt = isNotFound ? query.errorUpdatedAt : query.dataUpdatedAt;
  const writes = selectWrites(usePendingWrites(RECEIPT_WRITES, { dataUpdatedAt }), receiptId);

  const serverReceipt = query.data ?? findListedReceipt(queryClient, receiptId);
  const receipt = applyReceiptWrites(isNotFound ? undefined : serverReceipt, writes);
  const isMissing = !receipt && (isNotFound || writes.at(-1)?.type === "receipt.delete");
  return { query, receipt, isMissing };
}

/** Asks the server, never the cache, whether the receipt is saved and what its store is called. */
export function useReceiptStatus(receiptId: string) {
  const api = useServerApi();
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: receiptKeys.status(receiptId),
    queryFn: ({ signal }) =>
      api.get("/receipts/{id}/status", { params: { path: { id: receiptId } }, signal }),
    meta: { isPersisted: false },
    gcTime: 0,
    enabled: isSignedIn,
  });
}

/** Returns the undismissed notices about blacklisted products that the member bought. */
export function useBlacklistNotices(): Schemas["BlacklistNotice"][] {
  const api = useServerApi();
  const { isSignedIn } = useSession();
  const query = useQuery({
    queryKey: receiptKeys.blacklistNotices,
    queryFn: ({ signal }) => api.get("/blacklist-notices", { signal }),
    enabled: isSignedIn,
  });
  const dismissals = usePendingWrites([dismissBlacklistNotice], query);
  return (query.data?.items ?? []).filter(
    ({ productId }) => !dismissals.some(({ payload }) => payload.gtin === productId),
  );
}

/** Returns a function that refetches the receipts and the spending that are on screen. */
export function useRefreshReceipts() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: rootKey });
}
