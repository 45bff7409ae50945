import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import type { Category } from "@constants/categories";
import { usePendingWrites } from "@hooks/usePendingWrites";
import { useServerApi } from "@hooks/useServerApi";
import { useSession } from "@hooks/useSession";
import { formatIsoDate } from "@utils/dates";
import { getReceiptMonth } from "@utils/receipts";

import { RECEIPT_WRITES } from "./receiptOverlay";

const rootKey = [...queryKeys.account("receipts"), "spending"];
const spendingKeys = {
  months: [...rootKey, "months"],
  // Today's date is left out, so that yesterday's figures are still found offline.
  month: (month: string) => [...rootKey, month],
  categoryItems: (month: string, category: Category) => [...rootKey, month, category],
};

/** Only the server counts spending, so the figures lag while `hasPendingChanges`. */
export function useSpending(month: string) {
  const api = useServerApi();
  const { isSignedIn } = useSession();
  const query = useQuery({
    queryKey: spendingKeys.month(month),
    queryFn: ({ signal }) =>
      api.get("/spending", {
        params: { query: { month, today: formatIsoDate(new Date()) } },
        signal,
      }),
    enabled: isSignedIn,
  });
  const hasPendingChanges = usePendingWrites(RECEIPT_WRITES, query).some(
    ({ payload, isPending }) => isPending && getReceiptMonth(payload.receipt) === month,
  );
  return { query, hasPendingChanges };
}

/** `months` lists the months that have stored or queued receipts, in no particular order. */
export function useSpendingMonths() {
  const api = useServerApi();
  const { isSignedIn } = useSession();
  const query = useQuery({
    queryKey: spendingKeys.months,
    queryFn: ({ signal }) => api.get("/spending/months", { signal }),
    enabled: isSignedIn,
  });
  const queuedMonths = usePendingWrites(RECEIPT_WRITES, query).map(({ payload }) =>
    getReceiptMonth(payload.receipt),
  );
  const storedMonths = query.data?.items.map(({ month }) => month) ?? [];
  const months = [...new Set([...storedMonths, ...queuedMonths])];
  return { query, months };
}

/** `data` is the flat list of the loaded pages. */
export function useCategoryItems(month: string, category: Category) {
  const api = useServerApi();
  const { isSignedIn } = useSession();
  return useInfiniteQuery({
    queryKey: spendingKeys.categoryItems(month, category),
    queryFn: ({ pageParam, signal }) =>
      api.get("/spending/items", {
        params: { query: { month, category, page: pageParam } },
        signal,
      }),
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: isSignedIn,
  });
}
