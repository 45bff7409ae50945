import { EventEmitter } from "node:events";

import { io } from "socket.io-client";

import { connectSocket } from "./socket";

jest.mock("socket.io-client", () => ({ io: jest.fn() }));

function connectFakeSocket(url = "https://api.example.com") {
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    connect: jest.fn(),
    close: jest.fn(),
    onAny: jest.fn(),
  });
  jest.mocked(io).mockReturnValue(socket as never);
  const onEvent = jest.fn();
  const connection = connectSocket({ url, token: "token", onConnect: () => {}, onEvent });
  return { socket, connection, onEvent, receiveEvent: socket.onAny.mock.calls[0][0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("reaches an API under a path prefix", () => {
  connectFakeSocket("https://example.com/api/");

  expect(io).toHaveBeenCalledWith(
    "https://example.com",
    expect.objectContaining({ path: "/api/socket.io", auth: { token: "token" } }),
  );
});

it("passes known events on, and ignores unknown and malformed ones", () => {
  const { receiveEvent, onEvent } = connectFakeSocket();

  receiveEvent("weatherChanged", {});
  receiveEvent("productChanged", { gtin: 7 });
  receiveEvent("offersChanged");

  expect(onEvent.mock.calls).toEqual([[{ name: "offersChanged" }]]);
});

it("connects again after the server refused the connection", () => {
  const { socket } = connectFakeSocket();
  socket.active = false;

  socket.emit("connect_error");
  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it("stays closed once it is closed", () => {
  const { socket, connection } = connectFakeSocket();
  socket.active = false;
  socket.close.mockImplementation(() => socket.emit("disconnect"));

  connection.close();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
