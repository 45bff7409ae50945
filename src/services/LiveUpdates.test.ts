import { queryKeys } from "@api/queryKeys";
import type { SocketOptions } from "@api/socket";

import { LiveUpdates } from "./LiveUpdates";

const GTIN = "4600000000015";

function connectLiveUpdates() {
  const socket = { watchProduct: jest.fn(), unwatchProduct: jest.fn(), close: jest.fn() };
  const createSocket = jest.fn((_options: SocketOptions) => socket);
  const callbacks = { onChange: jest.fn(), onNotice: jest.fn(), onReconnect: jest.fn() };
  const liveUpdates = new LiveUpdates({
    url: "https://api.example.com",
    createSocket,
    ...callbacks,
  });
  liveUpdates.connect(null);
  return {
    liveUpdates,
    socket,
    createSocket,
    server: createSocket.mock.calls[0]![0],
    ...callbacks,
  };
}

it("refreshes the product that an event names", () => {
  const { server, onChange } = connectLiveUpdates();

  server.onEvent({ name: "productChanged", gtin: GTIN });

  expect(onChange.mock.calls).toEqual([[queryKeys.product(GTIN)]]);
});

it("catches up after a reconnection, but not after the first connection", () => {
  const { server, onReconnect } = connectLiveUpdates();

  server.onConnect();
  expect(onReconnect).not.toHaveBeenCalled();
  server.onConnect();

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

it("watches products again on each connection", () => {
  const { liveUpdates, server, socket } = connectLiveUpdates();
  liveUpdates.watchProduct(GTIN);
  socket.watchProduct.mockClear();

  server.onConnect();

  expect(socket.watchProduct).toHaveBeenCalledWith(GTIN);
});

it("watches a product until its last screen closes", () => {
  const { liveUpdates, socket } = connectLiveUpdates();
  const closeFirstScreen = liveUpdates.watchProduct(GTIN);
  const closeSecondScreen = liveUpdates.watchProduct(GTIN);

  closeSecondScreen();
  expect(socket.unwatchProduct).not.toHaveBeenCalled();
  closeFirstScreen();

  expect(socket.unwatchProduct).toHaveBeenCalledWith(GTIN);
});

it("replaces the socket when the token changes", () => {
  const { liveUpdates, socket, createSocket } = connectLiveUpdates();

  liveUpdates.connect("token");

  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(createSocket).toHaveBeenLastCalledWith(expect.objectContaining({ token: "token" }));
});
