// This build inflates in JavaScript, and is the one that Metro, Jest and Node can all load.
import { configure, Reader } from "@zip.js/zip.js/index-native.cjs";
import type { RandomAccessFile } from "./files";

export { type FileEntry, ZipReader, ZipWriter } from "@zip.js/zip.js/index-native.cjs";

// Hermes has neither workers nor CompressionStream. A chunk is checked and parsed without a pause,
// so a small one keeps the interface responsive, and it leaves less garbage between collections.
configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: 64 * 1024 });

export class RandomAccessReader extends Reader<null> {
  constructor(
    byteCount: number,
    private readonly readBytes: RandomAccessFile["readBytes"],
  ) {
    super(null);
    this.size = byteCount;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const availableLength = Math.min(length, this.size - offset);
    return availableLength > 0 ? this.readBytes(offset, availableLength) : new Uint8Array(0);
  }
}
