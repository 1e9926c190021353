/** 0.2.0 named its page by an MD5, and checked no file. */
const UNCHECKED_PAGE = /=[0-9a-f]{32}$/;
/** Without these, the app stays blank or on its error screen. */
const NEEDED_TO_START = /[^"]+\.(js|ttf)(?=")/g;

async function canStart(cache, page) {
  const html = await (await cache.match(page)).text();
  const files = await Promise.all((html.match(NEEDED_TO_START) ?? []).map((path) => cache.match(path)));
  return files.every((file) => file && !file.headers.get('Content-Type')?.includes('html'));
}

/** How the version before this one stands in the cache: "sound", "gone", or "spoilt" so that it can't start. */
export async function judgeOlderCopy(precache, pagePath) {
  const cache = await caches.open(precache.strategy.cacheName);
  const pages = (await cache.keys(pagePath, { ignoreSearch: true })).map(({ url }) => url);
  for (const page of pages) if (UNCHECKED_PAGE.test(page) && !(await canStart(cache, page))) return 'spoilt';
  return pages.some((page) => page !== precache.getCacheKeyForURL(pagePath)) ? 'sound' : 'gone';
}
