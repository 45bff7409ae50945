import { useToast } from "@components/feedback/ToastProvider";
import { useDevice } from "@device/DeviceContext";

/** Returns a function that copies `text` and shows `successMessage`, or the failure, in a toast. */
export function useCopyText() {
  const { clipboard } = useDevice();
  const showToast = useToast();

  return function copyText(text: string, successMessage: string) {
    clipboard.copyText(text).then(
      () => showToast({ message: successMessage }),
      () => showToast({ message: "Couldn't copy. Try again.", kind: "error" }),
    );
  };
}
