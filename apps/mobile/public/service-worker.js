// Opens the app with no network, from the files that src/device/app-files.web.ts keeps.
// Calls to the API never pass through here.

const PATIENCE_MS = 3000;

/** The server's page when it comes in time, so that a new release is picked up at once. */
async function openPage(request) {
  const kept = await caches.match('/', { ignoreVary: true });
  if (!kept) return fetch(request);
  const fresh = await Promise.race([
    fetch(request).catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  return fresh && fresh.status < 500 ? fresh : kept;
}

async function openFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  event.respondWith(event.request.mode === 'navigate' ? openPage(event.request) : openFile(event.request));
});
