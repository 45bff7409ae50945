import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import type { Schemas } from "@api/types";
import { useServerApi } from "@hooks/useServerApi";
import { useSession } from "@hooks/useSession";
import { removeDuplicates } from "@utils/removeDuplicates";

export type ModerationItem = Schemas["ModerationItem"];
export type ModerationLogEntry = Schemas["ModerationLogEntry"];
export type Decision = Schemas["Decision"];
export type DecisionTarget = Pick<ModerationItem, "id" | "kind"> & { revision?: string };

const moderationKeys = {
  queue: [...queryKeys.moderation, "queue"] as const,
  count: [...queryKeys.moderation, "count"] as const,
  log: [...queryKeys.moderation, "log"] as const,
};

/** Returns undefined until the count is known, and for anyone but a moderator. */
export function useModerationQueueCount(): number | undefined {
  const api = useServerApi();
  const { isModerator } = useSession();
  const query = useQuery({
    queryKey: moderationKeys.count,
    queryFn: ({ signal }) => api.get("/moderation/queue/count", { signal }),
    enabled: isModerator,
  });
  return query.data?.count;
}

export function useModerationQueue() {
  const api = useServerApi();
  return useInfiniteQuery({
    queryKey: moderationKeys.queue,
    queryFn: ({ pageParam, signal }) =>
      api.get("/moderation/queue", { params: { query: { page: pageParam } }, signal }),
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    select: ({ pages }) => removeDuplicates(pages.flatMap((page) => page.items)),
  });
}

export function useModerationLog() {
  const api = useServerApi();
  return useInfiniteQuery({
    queryKey: moderationKeys.log,
    queryFn: ({ pageParam, signal }) =>
      api.get("/moderation/actions", { params: { query: { page: pageParam } }, signal }),
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    select: ({ pages }) => removeDuplicates(pages.flatMap((page) => page.items)),
  });
}

/** A refusal also refetches, since it means that the item on screen is out of date. */
function useRefetchAfterAction() {
  const queryClient = useQueryClient();
  return function refetchAfterAction() {
    for (const queryKey of [queryKeys.moderation, queryKeys.products, queryKeys.search]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  };
}

export function useDecisionMutation() {
  const api = useServerApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ target, decision }: { target: DecisionTarget; decision: Decision }) =>
      api.post(`/moderation/{id}/${decision}`, {
        params: { path: { id: target.id }, query: { revision: target.revision } },
      }),
    onSuccess: (_response, { target }) => {
      queryClient.setQueryData<InfiniteData<Schemas["ModerationQueuePage"]>>(
        moderationKeys.queue,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page) => ({
              ...page,
              items: page.items.filter(({ id }) => id !== target.id),
            })),
          },
      );
    },
    onSettled: useRefetchAfterAction(),
  });
}

export function useUndoMutation() {
  const api = useServerApi();
  return useMutation({
    mutationFn: (actionId: string) =>
      api.post("/moderation/actions/{actionId}/undo", { params: { path: { actionId } } }),
    onSettled: useRefetchAfterAction(),
  });
}
