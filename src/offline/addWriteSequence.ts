import type { Fetch } from "@api/client";

/**
 * Returns a `fetch` that numbers its requests. A request that timed out can still reach the server
 * after later ones; by its number, the server refuses it instead of undoing them.
 */
export function addWriteSequence(fetch: Fetch): Fetch {
  const streamId = Math.floor(Math.random() * Number.MAX_SAFE_INTEGER).toString(36);
  let requestCount = 0;
  return (request) => {
    requestCount += 1;
    request.headers.set("Write-Sequence", `${streamId}:${requestCount}`);
    return fetch(request);
  };
}
