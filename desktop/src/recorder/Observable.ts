/** Holds an immutable value and notifies subscribers when it is replaced. */
export class Observable<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  readonly get = (): Value => this.value;

  readonly subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    // A listener can call `set`, so the remaining listeners must read the field again.
    this.listeners.forEach((listener) => listener(this.value));
  }

  /** Resolves once the value satisfies `predicate`, which it may do already. */
  async waitUntil(predicate: (value: Value) => boolean): Promise<void> {
    if (predicate(this.value)) return;
    const { promise, resolve } = Promise.withResolvers<void>();
    const unsubscribe = this.subscribe((value) => predicate(value) && resolve());
    await promise;
    unsubscribe();
  }
}

/** Returns an observable of `compute()`, which runs again whenever one of `sources` changes. */
export function deriveObservable<Value>(
  sources: { subscribe(listener: () => void): unknown }[],
  compute: () => Value,
): Observable<Value> {
  const derived = new Observable(compute());
  sources.forEach((source) => source.subscribe(() => derived.set(compute())));
  return derived;
}
