import { createHash } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import type { Ports } from "@oftmet/use-cases";
import { createFakePorts } from "../../dev/fakes/createFakePorts";
import {
  createFakeOutputs,
  createFakeSettings,
  type FakeEnvironment,
  type FakeSettings,
} from "../../dev/fakes/fakeEnvironment";
import { createNodeFileStore } from "./createNodeFileStore";
import { loadSkia } from "./loadSkia";
import { openNodeSqlConnection } from "./openNodeSqlConnection";
import { createJpeg, createSkiaImageEncoder, type JpegOptions } from "./testImages";

export interface NodeEnvironment extends FakeEnvironment {
  rootDirectory: string;
  ports: Ports;
  /** The clock's value. It starts at 17:40 local time on 9 January 2027. */
  now: Date;
  /** The files that the next system picker returns. */
  pickedUris: string[];
  reportedErrors: unknown[];
  /** Writes a file to the cache directory, as a picker does, and returns its URI. */
  writeCacheFile: (bytes: Uint8Array) => Promise<string>;
  /** Writes a JPEG to the cache directory. Without `seed`, every call gives different bytes. */
  writeJpeg: (options?: JpegOptions) => Promise<string>;
}

/** Real SQLite, Skia and files in a temporary directory, with the fakes of `dev/`. */
export async function createNodeEnvironment(
  settings: Partial<FakeSettings> = {},
): Promise<NodeEnvironment> {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "oftmet-"));
  const fileStore = createNodeFileStore(rootDirectory);
  const skia = await loadSkia();
  let jpegCount = 0;

  const environment: Omit<NodeEnvironment, "ports"> = {
    rootDirectory,
    fileStore,
    skia,
    settings: { ...createFakeSettings(), ...settings },
    outputs: createFakeOutputs(),
    now: new Date(2027, 0, 9, 17, 40),
    pickedUris: [],
    reportedErrors: [],
    cutoutSubjectUri: null,
    pickFiles: async () => environment.pickedUris.splice(0),
    getCameraPictureUri: () => environment.writeJpeg(),
    writeJpeg: (options) =>
      environment.writeCacheFile(createJpeg(skia, { seed: 1000 + jpegCount++, ...options })),
    async writeCacheFile(bytes) {
      const uri = `${fileStore.cacheDirectoryUri}picker/${crypto.randomUUID()}`;
      await fileStore.writeBytes(uri, bytes);
      return uri;
    },
  };

  const ports = createFakePorts(environment, {
    clock: { getNow: () => environment.now },
    hashBytes: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
    imageEncoder: createSkiaImageEncoder(skia, fileStore),
    reportError: (error) => environment.reportedErrors.push(error),
    async openSqlConnection() {
      const databaseDirectory = `${fileStore.documentDirectoryUri}SQLite`;
      fs.mkdirSync(databaseDirectory, { recursive: true });
      return openNodeSqlConnection(`${databaseDirectory}/oftmet.db`);
    },
  });
  return Object.assign(environment, { ports });
}
