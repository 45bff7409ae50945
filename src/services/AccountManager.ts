import type { ServerApi } from "@api/client";
import { isAccountDeletedError } from "@api/errors";
import { parseSession, type Session } from "@api/session";
import type { Keychain } from "@device/types";
import type { PersistentQueryCache } from "@offline/PersistentQueryCache";
import type { WriteQueue } from "@offline/WriteQueue";
import { createStore, type ReadonlyStore } from "@utils/createStore";

export type Account = { session: Session; writeQueue: WriteQueue };

export type AccountManagerOptions = {
  api: ServerApi;
  keychain: Keychain;
  queryCache: PersistentQueryCache;
  clearHistory: () => Promise<void>;
  createWriteQueue: (accountId: string) => WriteQueue;
  onError: (error: unknown) => void;
};

/** Owns the signed-in account, and switches the query cache and the write queue along with it. */
export class AccountManager {
  private readonly options: AccountManagerOptions;
  private readonly store = createStore<Account | null>(null);
  private isRenewing = false;

  readonly account: ReadonlyStore<Account | null> = this.store;

  constructor(options: AccountManagerOptions) {
    this.options = options;
  }

  getToken(): string | null {
    return this.store.get()?.session.token ?? null;
  }

  /** Resumes the stored session without the network. An unreadable keychain gives a guest. */
  async restoreSession(): Promise<void> {
    const token = await this.options.keychain.getToken().catch(this.options.onError);
    const session = token ? parseSession(token) : null;
    if (session) await this.openAccount(session);
  }

  /** Rejects, leaving the user a guest, if the token cannot be stored. */
  async signIn(token: string): Promise<void> {
    const session = parseSession(token);
    if (!session) throw new Error("The sign-in response holds a malformed token");
    await this.options.keychain.setToken(token);
    await this.closeAccount();
    await this.openAccount(session);
  }

  /** Clears the account's cache and the history. Its unsent writes stay for its next sign-in. */
  async signOut(): Promise<void> {
    await this.options.keychain.clearToken();
    await this.closeAccount();
  }

  /** Ends a session that the server no longer accepts, even if the keychain fails. */
  async endRevokedSession(): Promise<void> {
    await Promise.all([
      this.closeAccount(),
      this.options.keychain.clearToken().catch(this.options.onError),
    ]);
  }

  /** Succeeds as well if an earlier call deleted the account and its response was lost. */
  async deleteAccount(): Promise<void> {
    await this.options.api.delete("/me").catch((error: unknown) => {
      if (!isAccountDeletedError(error)) throw error;
    });
    await this.eraseDeletedAccount();
  }

  /** Ends the session and erases its unsent writes, which no later sign-in could send. */
  async eraseDeletedAccount(): Promise<void> {
    const writeQueue = this.store.get()?.writeQueue;
    await this.endRevokedSession();
    await writeQueue?.removeAll().catch(this.options.onError);
  }

  async renewTokenIfDue(): Promise<void> {
    const session = this.store.get()?.session;
    if (session && session.renewAt <= Date.now()) await this.renewToken();
  }

  /** A failed renewal changes nothing; the next launch, resume or reconnection tries again. */
  async renewToken(): Promise<void> {
    const account = this.store.get();
    if (!account || this.isRenewing) return;
    this.isRenewing = true;
    try {
      const response = await this.options.api.post("/auth/refresh").catch(() => null);
      const session = response && parseSession(response.token);
      if (!session || this.store.get() !== account) return;
      this.store.set({ ...account, session });
      await this.options.keychain.setToken(session.token).catch(this.options.onError);
    } finally {
      this.isRenewing = false;
    }
  }

  private async openAccount(session: Session): Promise<void> {
    const writeQueue = this.options.createWriteQueue(session.accountId);
    this.options.queryCache.switchAccount(session.accountId);
    this.store.set({ session, writeQueue });
    await writeQueue.start();
  }

  private async closeAccount(): Promise<void> {
    const { queryCache, clearHistory, onError } = this.options;
    const account = this.store.get();
    if (!account) return;
    account.writeQueue.stop();
    // Requested before the switch, which makes screens read the history again.
    const historyRemoval = clearHistory().catch(onError);
    queryCache.switchAccount(null);
    this.store.set(null);
    await historyRemoval;
    await queryCache.removeStoredQueries(account.session.accountId).catch(onError);
    await account.writeQueue.removeSettled().catch(onError);
  }
}
