import type { FileStore } from "@oftmet/use-cases";

async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register("/file-server.js");
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve);
    active?.postMessage("claim", []);
  });
}

/** Keeps files in Cache Storage, from which `public/file-server.js` serves them. */
export async function createBrowserFileStore(): Promise<FileStore> {
  await startFileServer();
  const cache = await caches.open("files");

  async function readBlob(uri: string): Promise<Blob> {
    const response = await (/^(blob|data):/.test(uri) ? fetch(uri) : cache.match(uri));
    if (!response) throw new Error(`no file at uri "${uri}"`);
    return response.blob();
  }

  function writeParts(uri: string, parts: (Blob | Uint8Array)[]): Promise<void> {
    return cache.put(uri, new Response(new Blob(parts as BlobPart[])));
  }

  const fileStore: FileStore = {
    documentDirectoryUri: `${location.origin}/files/documents/`,
    cacheDirectoryUri: `${location.origin}/files/cache/`,
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    writeBytes: (uri, bytes) => writeParts(uri, [bytes]),
    copyFile: async (sourceUri, targetUri) => writeParts(targetUri, [await readBlob(sourceUri)]),
    async deleteFile(uri) {
      await cache.delete(uri);
    },
    getFileSize: (uri) =>
      readBlob(uri).then(
        ({ size }) => size,
        () => null,
      ),

    async moveFile(sourceUri, targetUri) {
      await fileStore.copyFile(sourceUri, targetUri);
      await fileStore.deleteFile(sourceUri);
    },

    async listFiles(directoryUri) {
      const requests = await cache.keys();
      return requests.map(({ url }) => url).filter((uri) => uri.startsWith(directoryUri));
    },

    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    async openForReading(uri) {
      const blob = await readBlob(uri);
      return {
        byteCount: blob.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: async () => {},
      };
    },

    async openForWriting(uri) {
      const parts: Uint8Array[] = [];
      return {
        appendBytes: async (bytes) => void parts.push(bytes.slice()),
        close: () => writeParts(uri, parts),
      };
    },
  };
  return fileStore;
}
