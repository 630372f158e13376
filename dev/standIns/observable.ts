import { useSyncExternalStore } from 'react';

export type Observable<Value> = {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
};

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue: value => {
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns an observable whose value survives a reload. */
export function createStoredObservable<Value>(
  storageKey: string,
  defaultValue: Value,
): Observable<Value> {
  const observable = createObservable<Value>(
    JSON.parse(localStorage.getItem(storageKey) ?? 'null') ?? defaultValue,
  );
  observable.subscribe(() =>
    localStorage.setItem(storageKey, JSON.stringify(observable.getValue())),
  );
  return observable;
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
