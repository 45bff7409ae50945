import { Connectivity } from "./Connectivity";

function createConnectivity(isServerReachable: boolean) {
  const probeServer = jest.fn(async () => isServerReachable);
  return { connectivity: new Connectivity(probeServer), probeServer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("stays online when one call fails but the server answers", async () => {
  const { connectivity } = createConnectivity(true);
  const onChange = jest.fn();
  connectivity.isOnline.subscribe(onChange);

  connectivity.reportCallFailed();
  await jest.advanceTimersByTimeAsync(0);

  expect(onChange).not.toHaveBeenCalled();
});

it("goes offline without a server, and recovers unaided", async () => {
  const { connectivity, probeServer } = createConnectivity(false);

  connectivity.reportCallFailed();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(connectivity.isOnline.get()).toBe(false);
  probeServer.mockResolvedValue(true);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(connectivity.isOnline.get()).toBe(true);
});

it("is offline without a network, and does not probe", async () => {
  const { connectivity, probeServer } = createConnectivity(true);

  connectivity.setHasNetwork(false);
  connectivity.reportCallFailed();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connectivity.isOnline.get()).toBe(false);
  expect(probeServer).not.toHaveBeenCalled();
});

it("probes an unreachable server as soon as the network returns", async () => {
  const { connectivity, probeServer } = createConnectivity(false);
  connectivity.reportCallFailed();
  await jest.advanceTimersByTimeAsync(0);
  connectivity.setHasNetwork(false);
  probeServer.mockResolvedValue(true);

  connectivity.setHasNetwork(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(connectivity.isOnline.get()).toBe(true);
});
