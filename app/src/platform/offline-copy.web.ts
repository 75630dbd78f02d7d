const STATIC_PATH = /^\/(_expo|assets)\//;
/** Long enough not to compete with the first screen for the network. */
const DELAY_MS = 3000;

/** Stores this build's page and each of its files that gets used, for `public/service-worker.js` to serve. */
async function storeBuild(scripts: string[]): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  // Script names hold a hash of their contents, so they name the build.
  const build = scripts.find((path) => path.includes('/index-')) ?? '';
  const page = await fetch('/');
  // A newer build has been deployed since this page loaded, and will store itself.
  if (!(await page.clone().text()).includes(build)) return;

  const cache = await caches.open(build);
  const store = async (url: string) => {
    if (
      STATIC_PATH.test(new URL(url, location.href).pathname) &&
      !(await cache.match(url))
    )
      await cache.add(url);
  };
  await Promise.all(scripts.map(store));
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
  // Read now, before lazy chunks add scripts of their own.
  const scripts = [...document.scripts].flatMap(({ src }) =>
    src ? new URL(src).pathname : [],
  );
  // Without a copy the app still works online, and the next visit tries again.
  setTimeout(() => storeBuild(scripts).catch(() => {}), DELAY_MS);
}
