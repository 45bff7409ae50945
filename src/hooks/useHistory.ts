import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";

import { MAX_CACHED_PRODUCTS } from "@offline/CacheStorage";
import { storageKeys } from "@offline/storageKeys";
import { parseStoredJson } from "@utils/parseStoredJson";

const QUERY_KEY = ["history"];

const historySchema = z.array(
  z.object({
    gtin: z.string(),
    viewedAt: z.iso.datetime(),
    /** False until the product has been loaded, or the server has answered that it has none. */
    isResolved: z.boolean(),
  }),
);

export type HistoryEntry = z.infer<typeof historySchema>[number];

async function readHistory(): Promise<HistoryEntry[]> {
  return parseStoredJson(historySchema, await AsyncStorage.getItem(storageKeys.history)) ?? [];
}

/** The GTINs viewed on this device, newest first. Their products come from the query cache. */
export function useHistory() {
  return useQuery({ queryKey: QUERY_KEY, queryFn: readHistory, meta: { isPersisted: false } });
}

export function useHistoryActions() {
  const queryClient = useQueryClient();
  const { mutate, mutateAsync } = useMutation({
    // Mutations in one scope run in series, so no update overwrites another.
    scope: { id: storageKeys.history },
    gcTime: 0,
    mutationFn: async (update: (entries: HistoryEntry[]) => HistoryEntry[]) => {
      const entries = update(await readHistory());
      await AsyncStorage.setItem(storageKeys.history, JSON.stringify(entries));
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, entries);
    },
  });

  return {
    recordView: (gtin: string) =>
      mutate((entries) =>
        [
          { gtin, viewedAt: new Date().toISOString(), isResolved: false },
          ...entries.filter((entry) => entry.gtin !== gtin),
        ].slice(0, MAX_CACHED_PRODUCTS),
      ),
    markResolved: (gtin: string) =>
      mutate((entries) =>
        entries.map((entry) => (entry.gtin === gtin ? { ...entry, isResolved: true } : entry)),
      ),
    clearHistory: () => mutateAsync(() => []),
  };
}
