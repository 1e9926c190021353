import { clientsClaim } from 'workbox-core';
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { missingFiles, download } from './download';
import { judgeOlderCopy } from './olderCopy';

const PAGE = 'index.html';

// Safari asks for audio by range, and won't play a whole file given in answer.
const precache = new PrecacheController({ plugins: [new RangeRequestsPlugin()] });
// A revision on every file, hashed name or not, leaves aside whatever 0.2.0 or the HTTP cache kept unchecked.
precache.addToCacheList(self.FILE_HASHES.map(([url, hash]) => ({ url, revision: hash, integrity: `sha256-${hash}` })));

// This comes first. With the cache cleared, the host's page may be a later version's, which no hash here would pass.
registerRoute(new NavigationRoute(async ({ request }) => (await precache.matchPrecache(PAGE)) ?? fetch(request)));
registerRoute(new PrecacheRoute(precache));

let olderCopy;

async function install(event) {
  await download(precache, event);
  olderCopy = await judgeOlderCopy(precache, PAGE);
  // A sound one stays until its last window has closed, so that no lesson loses its files.
  if (olderCopy !== 'sound') await self.skipWaiting();
}

async function reloadWindows() {
  // Not awaited: a window's requests wait for the activation to end.
  for (const client of await self.clients.matchAll()) void client.navigate(client.url);
}

let refilling;

/** Tells the app whether every file is here, and fetches those that are not. */
async function report(event) {
  const isWhole = (await missingFiles(precache)).length === 0;
  event.ports[0].postMessage(isWhole);
  if (!isWhole) await (refilling ??= download(precache, event).finally(() => (refilling = undefined)));
}

self.addEventListener('install', (event) => event.waitUntil(install(event)));
self.addEventListener('activate', precache.activate);
self.addEventListener('activate', (event) => olderCopy === 'spoilt' && event.waitUntil(reloadWindows()));
self.addEventListener('message', (event) => event.waitUntil(report(event)));

// The first visit works offline without a reload.
clientsClaim();
