import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import { deleteCard, recordCardUse, saveCard } from "@api/writes/cards";
import { useApiClient } from "@hooks/useApiClient";
import { usePendingWrites } from "@hooks/usePendingWrites";
import { useSession } from "@hooks/useSession";

import { overlayCards } from "./cardOverlay";

/** `cards` includes queued changes, is most recently used first, and is empty for a guest. */
export function useCards() {
  const api = useApiClient();
  const { isSignedIn } = useSession();
  const query = useQuery({
    queryKey: queryKeys.account("cards"),
    queryFn: ({ signal }) => api.get("/cards", { signal }),
    enabled: isSignedIn,
  });
  const writes = usePendingWrites([saveCard, deleteCard, recordCardUse], query);
  return { query, cards: overlayCards(query.data?.items ?? [], writes) };
}
