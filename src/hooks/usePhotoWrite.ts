import { useToast } from "@components/feedback/ToastProvider";
import { useDevice } from "@device/DeviceContext";
import type { WriteDefinition } from "@offline/defineWrite";

import { useWriteQueue } from "./useWriteQueue";

/** Returns `enqueue` for a write that needs a durable copy of the temporary photo at `photoUri`. */
export function usePhotoWrite() {
  const { crashReporter, fileStorage } = useDevice();
  const { enqueue } = useWriteQueue();
  const showToast = useToast();

  return async function enqueueWithPhoto<Payload>(
    definition: WriteDefinition<string, Payload>,
    photoUri: string,
    buildPayload: (photoFileName: string) => NoInfer<Payload>,
  ): Promise<boolean> {
    const photoFileName = await fileStorage.saveFile(photoUri).catch(crashReporter.reportError);
    if (!photoFileName) {
      const message = "Couldn't save the photo on this phone. Free up some space and add it again.";
      showToast({ message, kind: "error" });
      return false;
    }
    const isQueued = await enqueue(definition, buildPayload(photoFileName));
    if (!isQueued) await fileStorage.deleteFile(photoFileName).catch(crashReporter.reportError);
    return isQueued;
  };
}
