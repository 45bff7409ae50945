import type { Fetch } from "@api/client";

import { matchRoute } from "./matchRoute";
import { HttpError } from "./responses";
import type { RouteKey } from "./routeTypes";

export type Fault = {
  /** Defaults to every route. */
  route?: RouteKey;
  /** How many requests fail. Defaults to all of them, until the fault is cleared. */
  count?: number;
} & (
  | { kind: "offline" }
  /** Without `delayMs`, a request waits until the faults are cleared or it is aborted. */
  | { kind: "slow"; delayMs?: number }
  | { kind: "status"; status: number; code?: string; message?: string }
  /** The server handles the request, and the connection drops before the response. */
  | { kind: "lostResponse" }
);

export type FaultInjector = ReturnType<typeof createFaultInjector>;

/** Makes a `fetch` function fail on demand, whether it reaches the server or the in-memory API. */
export function createFaultInjector() {
  let entries: { fault: Fault; remainingCount: number }[] = [];
  const delayedRequests = new Set<() => void>();

  function takeFault(request: Request): Fault | undefined {
    const entry = entries.find(
      ({ fault, remainingCount }) =>
        remainingCount > 0 && (!fault.route || matchRoute(fault.route, request)),
    );
    if (entry) {
      entry.remainingCount -= 1;
    }
    return entry?.fault;
  }

  function delayRequest({ signal }: Request, delayMs: number | undefined) {
    return new Promise<void>((resolve, reject) => {
      delayedRequests.add(resolve);
      signal.addEventListener("abort", () => reject(signal.reason));
      if (delayMs !== undefined) {
        setTimeout(resolve, delayMs);
      }
    });
  }

  async function sendRequest(request: Request, fetch: Fetch): Promise<Response> {
    const fault = takeFault(request);
    switch (fault?.kind) {
      case "offline":
        throw new TypeError("Network request failed");
      case "slow":
        await delayRequest(request, fault.delayMs);
        return fetch(request);
      case "status": {
        const {
          status,
          code = "injected_fault",
          message = "Something went wrong on our side.",
        } = fault;
        return new HttpError(status, code, message).toResponse();
      }
      case "lostResponse":
        await fetch(request);
        throw new TypeError("Network request failed");
      case undefined:
        return fetch(request);
    }
  }

  return {
    add(fault: Fault) {
      entries.unshift({ fault, remainingCount: fault.count ?? Infinity });
    },
    /** Removes every fault and lets delayed requests go on. */
    clear() {
      entries = [];
      delayedRequests.forEach((resume) => resume());
      delayedRequests.clear();
    },
    wrapFetch: (fetch: Fetch): Fetch => {
      return (request) => sendRequest(request, fetch);
    },
  };
}
