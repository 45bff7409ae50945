import { useQuery } from "@tanstack/react-query";

import { useDevice } from "@device/DeviceContext";

/** Held only while the screen is open. Like every query, it is read again when the app resumes. */
const LOCAL_QUERY_OPTIONS = { meta: { isPersisted: false }, gcTime: 0 };

export type PhoneLocation = ReturnType<typeof usePhoneLocation>;

/** The phone's position, which is never stored or sent. Only `requestPermission` prompts. */
export function usePhoneLocation() {
  const { location } = useDevice();
  const permissionQuery = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ["location", "permission"],
    queryFn: () => location.getPermission(),
  });
  const isGranted = permissionQuery.data === "granted";
  const coordinatesQuery = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ["location", "coordinates"],
    queryFn: () => location.getCoordinates(),
    enabled: isGranted,
  });

  return {
    permission: permissionQuery.data,
    coordinates: isGranted ? (coordinatesQuery.data ?? null) : null,
    hasNoFix: isGranted && coordinatesQuery.data === null,
    isLocating: coordinatesQuery.isFetching,
    locate: () => void coordinatesQuery.refetch(),
    async requestPermission() {
      await location.requestPermission();
      await permissionQuery.refetch();
    },
  };
}
