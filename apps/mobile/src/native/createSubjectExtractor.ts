import type { Cutout, FileStore } from "@oftmet/use-cases";
import { Mutex } from "async-mutex";

export interface SubjectExtractor extends Pick<Cutout, "waitUntilIdle"> {
  /** Resolves to a PNG of the photo with a transparent background. */
  extractSubject: (photoUri: string) => Promise<Uint8Array>;
}

/** Reads and deletes the file that `removeBackground` writes. */
export function createSubjectExtractor(
  fileStore: FileStore,
  removeBackground: (photoUri: string) => Promise<string>,
): SubjectExtractor {
  // Android rejects a call while another runs, so one timeout would fail every photo behind it.
  const mutex = new Mutex();

  async function extractSubject(photoUri: string): Promise<Uint8Array> {
    const subjectUri = await removeBackground(photoUri);
    // The iOS simulator returns its input, which is the journal's own photo.
    if (subjectUri === photoUri)
      throw new Error(`removeBackground returned photoUri "${photoUri}" unchanged`);
    try {
      return await fileStore.readBytes(subjectUri);
    } finally {
      await fileStore.deleteFile(subjectUri);
    }
  }

  return {
    extractSubject: (photoUri) => mutex.runExclusive(() => extractSubject(photoUri)),
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
