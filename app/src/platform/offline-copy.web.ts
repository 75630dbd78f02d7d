/** Long enough not to compete with the first screen for the network. */
const DELAY_MS = 3000;

/** Stores this build's page and each of its files that gets used, for `public/service-worker.js` to serve. */
async function storeBuild(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  // The script's name holds a hash of its contents, so it names the build.
  const build = new URL(import.meta.url).pathname;
  const page = await fetch('/');
  // A newer build has been deployed since this page loaded, and will store itself.
  if (!(await page.clone().text()).includes(build)) return;

  const cache = await caches.open(build);
  const store = async (url: string) => {
    if (
      new URL(url, location.href).pathname.startsWith('/assets/') &&
      !(await cache.match(url))
    )
      await cache.add(url);
  };
  const loaded = performance.getEntriesByType('resource');
  await Promise.all(loaded.map(({ name }) => store(name)));
  await cache.put('/', page);
  new PerformanceObserver((list) => {
    void Promise.allSettled(
      list.getEntries().map((entry) => store(entry.name)),
    );
  }).observe({ type: 'resource', buffered: true });

  for (const name of await caches.keys())
    if (name !== build) await caches.delete(name);
}

/** Browsers offer service workers only over https and on localhost. */
export function keepOfflineCopy(): void {
  if (__DEV__ || !window.isSecureContext) return;
  // Without a copy the app still works online, and the next visit tries again.
  setTimeout(() => storeBuild().catch(() => {}), DELAY_MS);
}
