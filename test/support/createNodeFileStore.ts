import fs from "node:fs";
import path from "node:path";
import type { FileStore } from "@oftmet/use-cases";

function prepareTarget(uri: string) {
  fs.mkdirSync(path.dirname(uri), { recursive: true });
  return uri;
}

/** A URI is a file system path. The calls are synchronous, so they also finish under fake timers. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  return {
    documentDirectoryUri: `${rootDirectory}/documents/`,
    cacheDirectoryUri: `${rootDirectory}/cache/`,
    readBytes: async (uri) => new Uint8Array(fs.readFileSync(uri)),
    writeBytes: async (uri, bytes) => fs.writeFileSync(prepareTarget(uri), bytes),
    copyFile: async (sourceUri, targetUri) => fs.copyFileSync(sourceUri, prepareTarget(targetUri)),
    moveFile: async (sourceUri, targetUri) => fs.renameSync(sourceUri, prepareTarget(targetUri)),
    deleteFile: async (uri) => fs.rmSync(uri, { force: true }),
    getFileSize: async (uri) => fs.statSync(uri, { throwIfNoEntry: false })?.size ?? null,

    async listFiles(directoryUri) {
      if (!fs.existsSync(directoryUri)) return [];
      return fs
        .readdirSync(directoryUri, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => path.join(entry.parentPath, entry.name));
    },

    async getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },

    async openForReading(uri) {
      const descriptor = fs.openSync(uri, "r");
      return {
        byteCount: fs.fstatSync(descriptor).size,
        async readBytes(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },

    async openForWriting(uri) {
      const descriptor = fs.openSync(prepareTarget(uri), "w");
      return {
        appendBytes: async (bytes) => fs.appendFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
}
