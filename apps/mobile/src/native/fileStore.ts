import type { FileStore } from "@oftmet/use-cases";
import { Directory, File, FileMode, Paths } from "expo-file-system";

function prepareTargetFile(uri: string): File {
  const file = new File(uri);
  const { parentDirectory } = file;
  if (!parentDirectory.exists) parentDirectory.create({ intermediates: true });
  return file;
}

/** Extends `directoryUri`, because iOS can spell the same path with or without `/private`. */
function listFileUris(directoryUri: string): string[] {
  const directory = new Directory(directoryUri);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const uri = Paths.join(directoryUri, entry.name);
    return entry instanceof Directory ? listFileUris(uri) : [uri];
  });
}

export const fileStore: FileStore = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,

  readBytes: async (uri) => new File(uri).bytes(),
  writeBytes: async (uri, bytes) => prepareTargetFile(uri).write(bytes),
  copyFile: async (sourceUri, targetUri) =>
    new File(sourceUri).copy(prepareTargetFile(targetUri), { overwrite: true }),
  moveFile: async (sourceUri, targetUri) =>
    new File(sourceUri).move(prepareTargetFile(targetUri), { overwrite: true }),
  listFiles: async (directoryUri) => listFileUris(directoryUri),
  getFreeByteCount: async () => Paths.availableDiskSpace,

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async openForReading(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      byteCount: file.size,
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openForWriting(uri) {
    const file = prepareTargetFile(uri);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      appendBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
};
