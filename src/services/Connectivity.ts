import { createStore, type ReadonlyStore } from "@utils/createStore";
import { getBackoffDelay } from "@utils/getBackoffDelay";

/**
 * Tracks whether the phone has a network and the server answers.
 *
 * One failed call does not prove that the server is gone, so it starts a probe, which repeats with
 * backoff until the server answers.
 */
export class Connectivity {
  private readonly probeServer: () => Promise<boolean>;
  private readonly store = createStore(true);
  private hasNetwork = true;
  private isServerReachable = true;
  private isProbing = false;
  private isStopped = false;
  private failureCount = 0;
  private probeTimer?: ReturnType<typeof setTimeout>;

  readonly isOnline: ReadonlyStore<boolean> = this.store;

  /** `probeServer` resolves with whether the server answered, and never rejects. */
  constructor(probeServer: () => Promise<boolean>) {
    this.probeServer = probeServer;
  }

  setHasNetwork(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    this.publish();
    this.recheck();
  }

  reportServerReachable(): void {
    clearTimeout(this.probeTimer);
    this.failureCount = 0;
    this.isServerReachable = true;
    this.publish();
  }

  reportCallFailed(): void {
    if (this.isServerReachable) void this.probe();
  }

  /** Probes an unreachable server now, without waiting for the end of a backoff delay. */
  recheck(): void {
    if (!this.isServerReachable) void this.probe();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.probeTimer);
  }

  private async probe(): Promise<void> {
    if (this.isProbing || this.isStopped || !this.hasNetwork) return;
    clearTimeout(this.probeTimer);
    this.isProbing = true;
    const isReachable = await this.probeServer();
    this.isProbing = false;
    if (this.isStopped) return;
    if (isReachable) return this.reportServerReachable();

    this.isServerReachable = false;
    this.failureCount += 1;
    this.probeTimer = setTimeout(() => void this.probe(), getBackoffDelay(this.failureCount));
    this.publish();
  }

  private publish(): void {
    this.store.set(this.hasNetwork && this.isServerReachable);
  }
}
