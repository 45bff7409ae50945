type NetworkState = { isConnected: boolean; isInternetReachable: boolean };

const listeners = new Set<(state: NetworkState) => void>();
let state: NetworkState = { isConnected: true, isInternetReachable: true };

export function setNetworkConnected(isConnected: boolean) {
  state = { isConnected, isInternetReachable: isConnected };
  listeners.forEach((listener) => listener(state));
}

/** Like the library, calls `listener` with the current state on subscription. */
export function addEventListener(listener: (state: NetworkState) => void) {
  listeners.add(listener);
  listener(state);
  return () => void listeners.delete(listener);
}

export default { addEventListener, configure: () => {}, refresh: async () => state };
