import { type ServerApi, type CallResult, createServerApi, type Fetch } from "@api/client";
import { type CallError, isAccountDeletedError, isUnreachableError } from "@api/errors";
import { queryKeys } from "@api/queryKeys";
import type { Notice, SocketFactory } from "@api/socket";
import { writeDefinitions } from "@api/writeRegistry";
import type { Device } from "@device/types";
import { addWriteSequence } from "@offline/addWriteSequence";
import type { KeyValueStorage } from "@offline/keyValueStorage";
import { PersistentQueryCache } from "@offline/PersistentQueryCache";
import { storageKeys } from "@offline/storageKeys";
import { type WriteOutcome, WriteQueue } from "@offline/WriteQueue";
import { WriteStorage } from "@offline/WriteStorage";
import { createStore } from "@utils/createStore";

import { AccountManager } from "./AccountManager";
import { Connectivity } from "./Connectivity";
import { LiveUpdates } from "./LiveUpdates";

export type AppNotice = Notice & { isError?: boolean; actionLabel?: string };

export type AppServicesOptions = {
  device: Pick<Device, "crashReporter" | "fileStorage" | "keychain" | "pushGateway">;
  apiUrl: string;
  fetch: Fetch;
  createSocket: SocketFactory;
  storage: KeyValueStorage;
};

/** Creates and connects the app's long-lived objects. Nothing here depends on React. */
export class AppServices {
  readonly api: ServerApi;
  readonly accounts: AccountManager;
  readonly connectivity: Connectivity;
  readonly liveUpdates: LiveUpdates;
  readonly queryCache: PersistentQueryCache;
  /** The region chosen as a guest. It also serves a member whose account has none. */
  readonly deviceRegionId = createStore<string | null>(null);
  /** The notice that is waiting to be shown as a toast. */
  readonly notice = createStore<AppNotice | null>(null);
  /** The member action that a guest started, to be run once sign-in completes. */
  readonly actionAfterSignIn = createStore<(() => unknown) | null>(null);

  private readonly options: AppServicesOptions;
  private readonly subscriptions: (() => void)[] = [];
  private isStopped = false;

  constructor(options: AppServicesOptions) {
    const { device, apiUrl, fetch, createSocket, storage } = options;
    const guestApi = createServerApi({ baseUrl: apiUrl, fetch, getToken: () => null });
    this.options = options;
    this.api = this.createApi(() => this.accounts.getToken());
    this.queryCache = new PersistentQueryCache(storage, this.reportError);
    this.accounts = new AccountManager({
      api: this.api,
      keychain: device.keychain,
      queryCache: this.queryCache,
      clearHistory: () => storage.removeItem(storageKeys.history),
      createWriteQueue: (accountId) => this.createWriteQueue(accountId),
      onError: this.reportError,
    });
    this.connectivity = new Connectivity(() =>
      guestApi.get("/health").then(
        () => true,
        (error) => !isUnreachableError(error),
      ),
    );
    this.liveUpdates = new LiveUpdates({
      url: apiUrl,
      createSocket,
      onChange: (queryKey) => void this.queryCache.refresh(queryKey),
      onNotice: this.notice.set,
      onReconnect: () => this.synchronize(),
    });
  }

  /**
   * Restores the stored state, which needs no network, and then connects.
   * Resolves with false if `stop` was called meanwhile. Never rejects.
   */
  async start(): Promise<boolean> {
    await this.accounts.restoreSession();
    await Promise.all([
      this.options.storage.getItem(storageKeys.deviceRegion).then(this.deviceRegionId.set),
      this.queryCache.preload(queryKeys.config),
      this.queryCache.preload(queryKeys.account("profile")),
    ]).catch(this.reportError);
    if (this.isStopped) {
      this.stop();
      return false;
    }

    this.subscriptions.push(
      this.accounts.account.subscribe(() => this.connectWithCurrentToken()),
      this.connectivity.isOnline.subscribe(() => {
        if (!this.connectivity.isOnline.get()) return;
        // A new socket connects at once, where the old one would wait out its backoff.
        this.connectWithCurrentToken();
        this.synchronize();
      }),
      this.options.device.pushGateway.onMessage(this.notice.set),
    );
    this.connectWithCurrentToken();
    void this.accounts.renewTokenIfDue();
    return true;
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.accounts.account.get()?.writeQueue.stop();
    this.connectivity.stop();
    this.liveUpdates.disconnect();
    this.queryCache.dispose();
  }

  /** Catches up after a gap: a reconnection, or a return from the background. */
  synchronize(): void {
    this.connectivity.recheck();
    this.accounts.account.get()?.writeQueue.flush();
    void this.accounts.renewTokenIfDue();
    void this.queryCache.refreshAll();
  }

  /** Drops the cached data, which may be what a screen crashed on, if it can be fetched again. */
  async recoverFromCrash(): Promise<void> {
    if (!this.connectivity.isOnline.get()) return;
    const accountId = this.accounts.account.get()?.session.accountId ?? null;
    await this.queryCache.removeStoredQueries(null).catch(this.reportError);
    await this.queryCache.removeStoredQueries(accountId).catch(this.reportError);
    this.queryCache.switchAccount(accountId);
    void this.queryCache.fetchOutdatedQueries();
  }

  async saveDeviceRegion(regionId: string): Promise<void> {
    await this.options.storage.setItem(storageKeys.deviceRegion, regionId);
    this.deviceRegionId.set(regionId);
  }

  /** Returns a client that signs its calls with the token that `getToken` gives. */
  createApi(getToken: () => string | null, fetch = this.options.fetch): ServerApi {
    return createServerApi({
      baseUrl: this.options.apiUrl,
      fetch,
      getToken,
      onCallSettled: (result) => this.handleCallResult(result),
    });
  }

  readonly reportError = (error: unknown): void => {
    this.options.device.crashReporter.reportError(error);
  };

  private createWriteQueue(accountId: string): WriteQueue {
    // A write that is being prepared while the account changes must not get the new token.
    const getOwnToken = () => {
      const session = this.accounts.account.get()?.session;
      return session?.accountId === accountId ? session.token : null;
    };
    const api = this.createApi(getOwnToken, addWriteSequence(this.options.fetch));
    return new WriteQueue({
      storage: new WriteStorage(this.options.storage, accountId),
      definitions: writeDefinitions,
      context: { api, fileStorage: this.options.device.fileStorage },
      onOutcome: (outcome) => this.handleWriteOutcome(outcome),
      onError: this.reportError,
    });
  }

  private connectWithCurrentToken(): void {
    const token = this.accounts.getToken();
    this.liveUpdates.connect(token);
    if (token !== null) this.options.device.pushGateway.register(token).catch(this.reportError);
  }

  private handleCallResult({ route, token, error }: CallResult): void {
    if (this.isStopped) return;
    if (isUnreachableError(error)) this.connectivity.reportCallFailed();
    else this.connectivity.reportServerReachable();

    if (error) this.reportFailedCall(route, error);
    if (error?.status === 401 && token !== null && token === this.accounts.getToken()) {
      this.handleRefusedToken(error);
    }
  }

  private handleRefusedToken(error: CallError): void {
    if (isAccountDeletedError(error)) {
      void this.accounts.eraseDeletedAccount();
      this.notice.set({ text: "Your account has been deleted" });
    } else {
      void this.accounts.endRevokedSession();
      this.notice.set({
        text: "You've been signed out.",
        path: "sign-in",
        actionLabel: "Sign in",
        isError: true,
      });
    }
  }

  /** Refusals are expected, and so is every failure while offline; neither is reported. */
  private reportFailedCall(route: string, { kind, status }: CallError): void {
    const isRefusal = status !== undefined && status < 500;
    if (isRefusal || kind === "network" || !this.connectivity.isOnline.get()) return;
    const failure = String(status ?? kind);
    this.options.device.crashReporter.reportError(new Error(`${route} failed: ${failure}`), {
      route,
      failure,
    });
  }

  private handleWriteOutcome(outcome: WriteOutcome): void {
    const { definition, payload } = outcome;
    for (const queryKey of definition.getQueryKeys(payload)) void this.queryCache.refresh(queryKey);

    if (outcome.status === "sent") {
      const text = definition.getNotice?.(outcome.response, payload);
      if (text) this.notice.set({ text });
    } else {
      const text = outcome.status === "rejected" ? outcome.message : "A change couldn't be sent.";
      this.notice.set({ text, path: "pending-changes", isError: true });
    }
  }
}
