import { clientsClaim } from 'workbox-core';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// Safari asks for audio by range, and won't play a whole file given in answer.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(self.PRECACHED_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

// The first visit works offline without a reload. There is no skipWaiting, so a new version waits until every window
// of the old one has closed, and never takes a lesson's files from under it.
clientsClaim();
