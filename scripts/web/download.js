import { cacheNames, copyResponse } from 'workbox-core';

/** Most files are small clips, whose round trips would add up to minutes one at a time. */
const LANES = 4;

/** The address and the cache key of each. */
export async function missingFiles(precache) {
  const cache = await caches.open(cacheNames.precache);
  const kept = new Set((await cache.keys()).map(({ url }) => url));
  return [...precache.getURLsToCacheKeys()].filter(([, cacheKey]) => !kept.has(cacheKey));
}

/**
 * Keeps each missing file that matches its hash, and rejects if any does not. Workbox's own loop takes one file at a
 * time, and only while installing.
 */
export async function download(precache) {
  const cache = await caches.open(cacheNames.precache);
  const queue = await missingFiles(precache);
  const runLane = async () => {
    while (queue.length > 0) {
      const [url, cacheKey] = queue.shift();
      const response = await fetch(url, { integrity: precache.getIntegrityForCacheKey(cacheKey), cache: 'reload' });
      // Some hosts redirect index.html, and a browser won't open a page from a redirected response.
      await cache.put(cacheKey, response.redirected ? await copyResponse(response) : response);
    }
  };
  const lanes = Array.from({ length: LANES }, runLane);
  // A failure ends its own lane only, so one bad file holds up no other.
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
}
