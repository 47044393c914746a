/** Caches the results of `computeValue`, whose arguments must be primitives. */
export function memoizeByArguments(computeValue) {
  const cache = new Map();
  return (...args) => {
    const key = args.join("|");
    if (!cache.has(key)) cache.set(key, computeValue(...args));
    return cache.get(key);
  };
}
