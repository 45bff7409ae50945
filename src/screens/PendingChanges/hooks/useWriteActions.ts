import { getErrorMessage } from "@api/errors";
import { useToast } from "@components/feedback/ToastProvider";
import { useServices } from "@contexts/ServicesContext";
import { useStoreValue } from "@hooks/useStoreValue";

export function useWriteActions() {
  const { accounts, reportError } = useServices();
  const writeQueue = useStoreValue(accounts.account)?.writeQueue;
  const showToast = useToast();

  function handleStorageError(error: unknown) {
    reportError(error);
    showToast({ message: getErrorMessage(error), kind: "error" });
  }

  return {
    retryWrite: (id: number) => writeQueue?.retry(id).catch(handleStorageError),
    discardWrite: (id: number) => writeQueue?.discard(id).catch(handleStorageError),
  };
}
