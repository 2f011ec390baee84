/** Caches the result of `loadValue` for as long as its key is reachable. A rejection is not cached. */
export function memoizeWeakly<Key extends object, Value>(
  loadValue: (key: Key) => Promise<Value>
): (key: Key) => Promise<Value> {
  const valuesByKey = new WeakMap<Key, Promise<Value>>();
  return (key) => {
    let value = valuesByKey.get(key);
    if (!value) {
      value = loadValue(key);
      valuesByKey.set(key, value);
      value.catch(() => valuesByKey.delete(key));
    }
    return value;
  };
}
