import { useProfile } from "@api/queries/account";
import { useConfig } from "@api/queries/config";
import { saveHomeRegion } from "@api/writes/account";
import { useServices } from "@contexts/ServicesContext";

import { useSession } from "./useSession";
import { useStoreValue } from "./useStoreValue";
import { useWriteQueue } from "./useWriteQueue";

/** The region whose prices are shown: the account's, else the device's, else the server's first. */
export function useRegion() {
  const services = useServices();
  const { isSignedIn } = useSession();
  const { enqueue } = useWriteQueue();
  const { profile } = useProfile();
  const deviceRegionId = useStoreValue(services.deviceRegionId);
  const regions = useConfig().data?.regions ?? [];

  const findRegion = (regionId?: string | null) => regions.find(({ id }) => id === regionId);
  const region = findRegion(profile?.region) ?? findRegion(deviceRegionId) ?? regions[0];

  /** Resolves with whether the choice was saved. A failure has already been shown. */
  async function setRegion(regionId: string): Promise<boolean> {
    const regionName = findRegion(regionId)?.name ?? regionId;
    if (isSignedIn) return enqueue(saveHomeRegion, { region: regionId, regionName });
    try {
      await services.saveDeviceRegion(regionId);
      return true;
    } catch (error) {
      services.reportError(error);
      services.notice.set({ text: "Couldn't save the region. Try again.", isError: true });
      return false;
    }
  }

  return { regionId: region?.id, regionName: region?.name, regions, setRegion };
}
