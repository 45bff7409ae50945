import type { QueryKey } from "@tanstack/react-query";

import { queryKeys } from "@api/queryKeys";
import type { LiveEvent, LiveSocket, Notice, SocketFactory } from "@api/socket";

export type LiveUpdatesOptions = {
  url: string;
  createSocket: SocketFactory;
  onChange: (queryKey: QueryKey) => void;
  onNotice: (notice: Notice) => void;
  /** Runs when the socket is back after a gap in which events may have been missed. */
  onReconnect: () => void;
};

function getChangedQueryKeys(event: LiveEvent): QueryKey[] {
  switch (event.name) {
    case "productChanged":
      return [queryKeys.product(event.gtin)];
    case "catalogueChanged":
      return [queryKeys.products, queryKeys.search];
    case "accountChanged":
      return [queryKeys.account(event.topic)];
    case "moderationChanged":
      return [queryKeys.moderation];
    case "offersChanged":
      return [queryKeys.offers, queryKeys.account("savedOffers")];
  }
}

/** Holds the socket and the set of watched products, which outlives each connection. */
export class LiveUpdates {
  private readonly options: LiveUpdatesOptions;
  private readonly watcherCounts = new Map<string, number>();
  private socket?: LiveSocket;

  constructor(options: LiveUpdatesOptions) {
    this.options = options;
  }

  /** Replaces the current connection with one authenticated by `token`. */
  connect(token: string | null): void {
    const { url, createSocket, onChange, onNotice, onReconnect } = this.options;
    let hasConnected = false;
    this.disconnect();
    this.socket = createSocket({
      url,
      token,
      onConnect: () => {
        this.subscribeToWatchedProducts();
        if (hasConnected) onReconnect();
        hasConnected = true;
      },
      onEvent: (event) => {
        getChangedQueryKeys(event).forEach((queryKey) => onChange(queryKey));
        if (event.name === "accountChanged" && event.notice) onNotice(event.notice);
      },
    });
    this.subscribeToWatchedProducts();
  }

  disconnect(): void {
    this.socket?.close();
    this.socket = undefined;
  }

  /** Follows the product until the returned function is called. */
  watchProduct(gtin: string): () => void {
    const watcherCount = this.watcherCounts.get(gtin) ?? 0;
    this.watcherCounts.set(gtin, watcherCount + 1);
    if (watcherCount === 0) this.socket?.watchProduct(gtin);
    return () => this.unwatchProduct(gtin);
  }

  private unwatchProduct(gtin: string): void {
    const watcherCount = (this.watcherCounts.get(gtin) ?? 0) - 1;
    if (watcherCount > 0) {
      this.watcherCounts.set(gtin, watcherCount);
    } else {
      this.watcherCounts.delete(gtin);
      this.socket?.unwatchProduct(gtin);
    }
  }

  private subscribeToWatchedProducts(): void {
    for (const gtin of this.watcherCounts.keys()) this.socket?.watchProduct(gtin);
  }
}
