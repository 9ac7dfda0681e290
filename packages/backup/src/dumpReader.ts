import { type DumpRow, type DumpTable, type Manifest, parseJson, parseManifest } from "./format";
import type { ProgressTracker } from "./progress";
import type { ZipEntry } from "./zipReader";

/** Calls `consumeLines` with the non-blank lines of the UTF-8 `entry`, one chunk at a time. */
async function readLines(
  entry: ZipEntry,
  tracker: ProgressTracker,
  consumeLines: (lines: string[]) => Promise<void> | void,
): Promise<void> {
  const decoder = new TextDecoder();
  let partialLine = "";

  async function consumeText(text: string): Promise<void> {
    const lines = text.split("\n");
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? "";
    await consumeLines(lines.filter((line) => line.trim() !== ""));
  }

  await entry.readChunks(async (chunk) => {
    await consumeText(decoder.decode(chunk, { stream: true }));
    await tracker.addCompletedUnits(chunk.length);
  });
  await consumeText(`${decoder.decode()}\n`);
}

export async function readManifest(entry: ZipEntry, tracker: ProgressTracker): Promise<Manifest> {
  const lineGroups: string[][] = [];
  await readLines(entry, tracker, (lines) => {
    lineGroups.push(lines);
  });
  return parseManifest(lineGroups.flat().join("\n"));
}

/** Calls `consumeRows` with the validated rows of a table's `entry`, one chunk at a time. */
export function readRows(
  entry: ZipEntry,
  { entryName, repository }: DumpTable,
  tracker: ProgressTracker,
  consumeRows: (rows: DumpRow[]) => Promise<void> | void,
): Promise<void> {
  return readLines(entry, tracker, (lines) =>
    consumeRows(lines.map((line) => parseJson(line, repository.schema, entryName))),
  );
}
