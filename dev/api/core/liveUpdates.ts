import type { LiveEvent, SocketFactory } from "@api/socket";

type Connection = { watchedGtins: Set<string>; onEvent: (event: LiveEvent) => void };

/** The in-memory counterpart of the Socket.IO server. */
export function createLiveUpdates() {
  const connections = new Set<Connection>();

  const createSocket: SocketFactory = ({ onEvent }) => {
    const connection = { watchedGtins: new Set<string>(), onEvent };
    connections.add(connection);
    return {
      watchProduct: (gtin) => void connection.watchedGtins.add(gtin),
      unwatchProduct: (gtin) => void connection.watchedGtins.delete(gtin),
      close: () => void connections.delete(connection),
    };
  };

  function emitEvent(event: LiveEvent) {
    for (const { watchedGtins, onEvent } of connections) {
      if (event.name !== "productChanged" || watchedGtins.has(event.gtin)) {
        onEvent(event);
      }
    }
  }

  return { createSocket, emitEvent };
}
