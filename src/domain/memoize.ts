/** Returns `calculate` with a cache that lives as long as the returned function. */
export function memoize<Key, Value>(calculate: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    if (!cache.has(key)) {
      cache.set(key, calculate(key));
    }
    return cache.get(key) as Value;
  };
}
