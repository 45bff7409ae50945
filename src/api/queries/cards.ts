import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import { deleteCard, recordCardUse, saveCard } from "@api/writes/cards";
import { usePendingWrites } from "@hooks/usePendingWrites";
import { useServerApi } from "@hooks/useServerApi";
import { useSession } from "@hooks/useSession";

import { overlayCards } from "./cardOverlay";

/** `cards` includes queued changes, is most recently used first, and is empty for a guest. */
export function useCards() {
  const api = useServerApi();
  const { isSignedIn } = useSession();
  const query = useQuery({
    queryKey: queryKeys.account("cards"),
    queryFn: ({ signal }) => api.get("/cards", { signal }),
    enabled: isSignedIn,
  });
  const writes = usePendingWrites([saveCard, deleteCard, recordCardUse], query);
  return { query, cards: overlayCards(query.data?.items ?? [], writes) };
}
