import { createFaultInjector, type Fault } from "./faults";

function createFaultyFetch(fault: Fault) {
  const faults = createFaultInjector();
  const serverFetch = jest.fn(async () => new Response());
  faults.add(fault);
  const send = (path = "/config", init?: RequestInit) =>
    faults.wrapFetch(serverFetch)(new Request(`http://api.invalid${path}`, init));
  return { faults, send, serverFetch };
}

test("an offline request never reaches the server", async () => {
  const { send, serverFetch } = createFaultyFetch({ kind: "offline" });

  await expect(send()).rejects.toThrow("Network request failed");
  expect(serverFetch).not.toHaveBeenCalled();
});

test("a request whose response is lost does reach the server", async () => {
  const { send, serverFetch } = createFaultyFetch({ kind: "lostResponse" });

  await expect(send()).rejects.toThrow("Network request failed");
  expect(serverFetch).toHaveBeenCalledTimes(1);
});

test("a fault applies to its route, for its count", async () => {
  const { send } = createFaultyFetch({
    kind: "status",
    status: 503,
    route: "GET /products/{gtin}",
    count: 1,
  });
  const responses = [await send("/config"), await send("/products/1"), await send("/products/1")];

  expect(responses.map(({ status }) => status)).toEqual([200, 503, 200]);
});

test("a slow request goes on once the faults are cleared", async () => {
  const { faults, send, serverFetch } = createFaultyFetch({ kind: "slow" });
  const response = send();
  expect(serverFetch).not.toHaveBeenCalled();

  faults.clear();
  expect((await response).status).toBe(200);
});

test("a slow request rejects when it is aborted", async () => {
  const controller = new AbortController();
  const response = createFaultyFetch({ kind: "slow" }).send("/config", {
    signal: controller.signal,
  });
  controller.abort(new Error("Timed out"));

  await expect(response).rejects.toThrow("Timed out");
});
