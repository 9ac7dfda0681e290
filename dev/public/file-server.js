// A service worker that serves the preview's file store, so that images can load its URIs.
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

// A hard reload starts a page without its service worker, and the page then asks to be claimed.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  if (!new URL(event.request.url).pathname.startsWith("/files/")) return;
  event.respondWith(
    caches
      .match(event.request.url)
      .then((response) => response ?? new Response(null, { status: 204 })),
  );
});
