import { useServices } from "@contexts/ServicesContext";
import type { WriteDefinition } from "@offline/defineWrite";

export function useWriteQueue() {
  const { accounts, notice, reportError } = useServices();

  /** Resolves with true once the write is stored. Otherwise shows why, and resolves with false. */
  async function enqueue<Payload>(
    definition: WriteDefinition<string, Payload>,
    payload: NoInfer<Payload>,
  ): Promise<boolean> {
    // Read at call time: an action that waited for sign-in was created while there was no account.
    const account = accounts.account.get();
    if (!account) {
      notice.set({
        text: "Sign in to save this.",
        path: "sign-in",
        actionLabel: "Sign in",
        isError: true,
      });
      return false;
    }
    try {
      await account.writeQueue.enqueue(definition, payload);
      return true;
    } catch (error) {
      reportError(error);
      notice.set({
        text: "Couldn't save on this phone. Free up some space and try again.",
        isError: true,
      });
      return false;
    }
  }

  return { enqueue };
}
