import { cacheNames, clientsClaim } from 'workbox-core';
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { missingFiles, download } from './download';

const PAGE = 'index.html';

const precache = new PrecacheController();
precache.addToCacheList(self.FILE_HASHES.map(([url, hash]) => ({ url, revision: hash, integrity: `sha256-${hash}` })));

// This comes first. With the cache cleared, the host's page may be a later version's, which no hash here would pass.
registerRoute(new NavigationRoute(async ({ request }) => (await precache.matchPrecache(PAGE)) ?? fetch(request)));
registerRoute(new PrecacheRoute(precache));

async function hasOlderCopy() {
  const cache = await caches.open(cacheNames.precache);
  const pages = await cache.keys(PAGE, { ignoreSearch: true });
  return pages.some(({ url }) => url !== precache.getCacheKeyForURL(PAGE));
}

async function install() {
  await download(precache);
  // An older copy stays until its last window has closed, so that no lesson loses its files.
  if (!(await hasOlderCopy())) await self.skipWaiting();
}

let refilling;

/** Tells the app whether every file is here, and fetches those that are not. */
async function report(event) {
  const isWhole = (await missingFiles(precache)).length === 0;
  event.ports[0].postMessage(isWhole);
  if (!isWhole) await (refilling ??= download(precache).finally(() => (refilling = undefined)));
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', precache.activate);
self.addEventListener('message', (event) => event.waitUntil(report(event)));

// The first visit works offline without a reload.
clientsClaim();
