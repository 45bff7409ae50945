import { io } from "socket.io-client";
import { z } from "zod";

import { ACCOUNT_TOPICS } from "./queryKeys";

const noticeSchema = z.object({ text: z.string(), path: z.string().nullish() });

const liveEventSchema = z.discriminatedUnion("name", [
  z.object({ name: z.literal("productChanged"), gtin: z.string() }),
  z.object({ name: z.literal("catalogueChanged") }),
  z.object({
    name: z.literal("accountChanged"),
    topic: z.enum(ACCOUNT_TOPICS),
    notice: noticeSchema.nullish(),
  }),
  z.object({ name: z.literal("moderationChanged") }),
  z.object({ name: z.literal("offersChanged") }),
]);

/** A message for the user. `path` is the deep-link path of the screen that it is about. */
export type Notice = z.infer<typeof noticeSchema>;
export type LiveEvent = z.infer<typeof liveEventSchema>;

export type SocketOptions = {
  url: string;
  token: string | null;
  /** Runs on the first connection and on every reconnection. */
  onConnect: () => void;
  onEvent: (event: LiveEvent) => void;
};

export type LiveSocket = {
  watchProduct: (gtin: string) => void;
  unwatchProduct: (gtin: string) => void;
  close: () => void;
};

export type SocketFactory = (options: SocketOptions) => LiveSocket;

const MAX_RECONNECTION_DELAY_MS = 30_000;

export const connectSocket: SocketFactory = ({ url, token, onConnect, onEvent }) => {
  // Socket.IO reads a URL's path as a namespace, so an API under a prefix passes it separately.
  const { origin, pathname } = new URL(url);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, "")}/socket.io`,
    transports: ["websocket"],
    auth: token === null ? {} : { token },
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  socket.on("connect", onConnect);

  // Socket.IO reconnects by itself, except when the server refused or ended the connection.
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;
  function scheduleReconnection() {
    if (!socket.active)
      reconnectionTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
  }
  socket.on("connect_error", scheduleReconnection);
  socket.on("disconnect", scheduleReconnection);

  socket.onAny((name: string, payload?: object) => {
    // A newer server may send events that this version does not know.
    const event = liveEventSchema.safeParse({ ...payload, name });
    if (event.success) onEvent(event.data);
  });

  // `onConnect` subscribes again, so nothing needs to be buffered while disconnected.
  const emitIfConnected = (name: string, gtin: string) => {
    if (socket.connected) socket.emit(name, gtin);
  };
  return {
    watchProduct: (gtin) => emitIfConnected("watchProduct", gtin),
    unwatchProduct: (gtin) => emitIfConnected("unwatchProduct", gtin),
    close: () => {
      socket.close();
      clearTimeout(reconnectionTimer);
    },
  };
};
