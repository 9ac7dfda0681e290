import {
  ARCHIVE_LIMITS,
  planRestore,
  type ProgressTracker,
  type RestorePlan,
} from "@oftmet/backup";
import type { UseCaseContext } from "../context";
import { assertFreeSpace } from "../files/freeSpace";
import { createMediaPath, resolveDocumentUri } from "../files/mediaFiles";

/** A row is stored with its indexes, in the write-ahead log and then in the database file. */
const DATABASE_BYTES_PER_DUMP_BYTE = 6;

/** Validates the archive at `stagedPath`, and checks that it fits beside the current journal. */
export async function planStagedRestore(
  context: UseCaseContext,
  stagedPath: string,
  tracker: ProgressTracker,
): Promise<RestorePlan> {
  const { fileStore } = context;
  const plan = await planRestore(
    fileStore,
    {
      archiveUri: resolveDocumentUri(fileStore, stagedPath),
      limits: ARCHIVE_LIMITS,
      createPath: (extension) => createMediaPath(context, extension),
    },
    tracker,
  );
  const databaseByteCount = plan.dumpByteCount * DATABASE_BYTES_PER_DUMP_BYTE;
  await assertFreeSpace(fileStore, plan.mediaByteCount + databaseByteCount);
  return plan;
}
