// Reopens the app without a network, from the copy that src/platform/offline-copy.web.ts keeps.
// API requests pass by untouched.

const APP_PAGE = /^\/($|(t|guest|app)(\/|$))/;
const PATIENCE_MS = 4000;

/** The server's page while it answers in time, so that a new build is picked up at once. */
async function page(event) {
  const fresh = event.preloadResponse.then(
    (early) => early ?? fetch(event.request),
  );
  const stored = await caches.match('/', { ignoreVary: true });
  if (!stored) return fresh;
  return Promise.race([
    fresh.then(
      (response) => (response.status >= 500 ? stored : response),
      () => stored,
    ),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, stored)),
  ]);
}

async function staticFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('activate', (event) =>
  event.waitUntil(self.registration.navigationPreload?.enable()),
);

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (event.request.mode === 'navigate' && APP_PAGE.test(pathname))
    event.respondWith(page(event));
  else if (pathname.startsWith('/assets/'))
    event.respondWith(staticFile(event.request));
});
