import type { Page } from "@playwright/test";

/** Deletes the first `maxCount` pictures of the preview's file store, and leaves their rows. */
export function deleteMediaFiles(page: Page, maxCount = Infinity) {
  return page.evaluate(async (fileCount) => {
    const cache = await caches.open("files");
    const requests = (await cache.keys()).filter(({ url }) => url.includes("/media/"));
    for (const request of requests.slice(0, fileCount)) await cache.delete(request);
  }, maxCount);
}
