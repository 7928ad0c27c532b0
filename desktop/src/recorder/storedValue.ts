import { Observable } from './Observable';

const STORAGE_VERSION = 1;

/** Returns an observable that is saved in `localStorage` as `{version, value}`. */
export function createStoredValue<Value>(name: string, defaultValue: Value): Observable<Value> {
  const key = `packreel.recorder.${name}`;
  const stored = JSON.parse(localStorage.getItem(key) ?? 'null') as {
    version: number;
    value: Value;
  } | null;
  const observable = new Observable(
    stored?.version === STORAGE_VERSION ? stored.value : defaultValue,
  );
  observable.subscribe((value) =>
    localStorage.setItem(key, JSON.stringify({ version: STORAGE_VERSION, value })),
  );
  return observable;
}
