/** An observable value in the shape that React's `useSyncExternalStore` expects. */
export type ReadonlyStore<Value> = {
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
};

export type Store<Value> = ReadonlyStore<Value> & { set: (value: Value) => void };

export function createStore<Value>(initialValue: Value): Store<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set: (value) => {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
