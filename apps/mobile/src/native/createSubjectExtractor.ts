import type { FileStore } from "@oftmet/use-cases";
import { Mutex } from "async-mutex";

/** Returns a function that resolves to the bytes of the file that `removeBackground` writes. */
export function createSubjectExtractor(
  fileStore: FileStore,
  removeBackground: (photoUri: string) => Promise<string>,
): (photoUri: string) => Promise<Uint8Array> {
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

  return (photoUri) => mutex.runExclusive(() => extractSubject(photoUri));
}
