/** Most files are small clips, whose round trips would add up to minutes one at a time. */
const LANES = 4;

/** The address and the cache key of each. */
export async function missingFiles(precache) {
  const cache = await caches.open(precache.strategy.cacheName);
  const kept = new Set((await cache.keys()).map(({ url }) => url));
  return [...precache.getURLsToCacheKeys()].filter(([, cacheKey]) => !kept.has(cacheKey));
}

/**
 * Keeps each missing file that matches its hash, and rejects if any does not. Workbox's own loop fills a cache only
 * while installing; its strategy also mends one later.
 */
export async function download(precache, event) {
  const queue = await missingFiles(precache);
  const runLane = async () => {
    while (queue.length > 0) {
      const [url, cacheKey] = queue.shift();
      const integrity = precache.getIntegrityForCacheKey(cacheKey);
      const request = new Request(url, { integrity, cache: 'reload' });
      await Promise.all(precache.strategy.handleAll({ event, request, params: { cacheKey, integrity } }));
    }
  };
  const lanes = Array.from({ length: LANES }, runLane);
  // A failure ends its own lane only, so one bad file holds up no other.
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
}
