/** Caches the results of compute for the maxSize most recently added keys. */
export function memoize<Value>(
  maxSize: number,
  compute: (key: string) => Value,
): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    const value = compute(key);
    if (cache.size >= maxSize) {
      const [oldestKey] = cache.keys();
      cache.delete(oldestKey);
    }
    cache.set(key, value);
    return value;
  };
}
