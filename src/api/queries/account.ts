import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import { saveDisplayName, saveHomeRegion } from "@api/writes/account";
import { usePendingWrites } from "@hooks/usePendingWrites";
import { useServerApi } from "@hooks/useServerApi";
import { useSession } from "@hooks/useSession";

/** `profile` includes queued changes, and is undefined for a guest. */
export function useProfile() {
  const api = useServerApi();
  const { isSignedIn } = useSession();
  const query = useQuery({
    queryKey: queryKeys.account("profile"),
    queryFn: ({ signal }) => api.get("/me", { signal }),
    enabled: isSignedIn,
  });
  const writes = usePendingWrites([saveDisplayName, saveHomeRegion], query);

  const profile =
    query.data &&
    writes.reduce(
      (current, write) =>
        write.type === "account.saveDisplayName"
          ? { ...current, displayName: write.payload.displayName }
          : { ...current, region: write.payload.region },
      query.data,
    );
  const hasPendingWrite = (type: string) =>
    writes.some((write) => write.type === type && write.isPending);
  return {
    query,
    profile,
    isNamePending: hasPendingWrite(saveDisplayName.type),
    isRegionPending: hasPendingWrite(saveHomeRegion.type),
  };
}
