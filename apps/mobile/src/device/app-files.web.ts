// The build names these after their content, so a kept copy is never stale.
const BUILT_FOLDERS = ['/_expo/static/', '/assets/'];

async function keep(cache: Cache, urls: string[]): Promise<void> {
  const built = urls.filter((url) =>
    BUILT_FOLDERS.some((folder) => url.startsWith(location.origin + folder)),
  );
  await Promise.allSettled(built.map(async (url) => (await cache.match(url)) ?? cache.add(url)));
}

/** Keeps the page and whatever it loads, a role's screens among them, for a start with no network. */
export async function keepAppFiles(): Promise<void> {
  // Browsers allow this over HTTPS only.
  if (!('serviceWorker' in navigator)) return;
  const scripts = Array.from(document.scripts, (script) => script.getAttribute('src') ?? '');
  const release = scripts.join();
  const cache = await caches.open(release);

  new PerformanceObserver((loaded) =>
    keep(
      cache,
      loaded.getEntries().map(({ name }) => name),
    ),
  ).observe({
    type: 'resource',
    buffered: true,
  });
  await navigator.serviceWorker.register('/service-worker.js');

  const page = await fetch('/index.html');
  const html = await page.clone().text();
  // A release that came out a moment ago names other scripts than those kept here.
  if (!scripts.every((script) => html.includes(script))) return;
  await cache.put('/', page);
  for (const name of await caches.keys()) if (name !== release) await caches.delete(name);
}
