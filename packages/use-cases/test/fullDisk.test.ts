import type { Photo } from "@oftmet/domain";
import { expect, it } from "vitest";
import { addSighting, createTestJournal } from "../../../test/support/testJournal";
import type { UseCases } from "../src";

const BYTES = Uint8Array.of(1, 2);

const FILE_WRITES: Record<string, (useCases: UseCases, photo: Photo) => Promise<unknown>> = {
  writeSharedImage: (useCases) => useCases.writeSharedImage(BYTES),
  savePhotoToLibrary: (useCases, { sightingId }) => useCases.savePhotoToLibrary(sightingId),
  saveManualCutout: (useCases, { id }) =>
    useCases.saveManualCutout({ photoId: id, stickerBytes: BYTES, cutoutBytes: BYTES }),
};

it.each(Object.entries(FILE_WRITES))("%s rejects with storageFull", async (_name, writeFile) => {
  const journal = await createTestJournal({ cutout: "reject" });
  const { sightingId } = await addSighting(journal);
  const { photo } = await journal.useCases.getSightingDetail(sightingId);
  const { fileStore } = journal.environment;
  fileStore.getFreeByteCount = async () => 1;
  fileStore.writeBytes = () => Promise.reject(new Error("ENOSPC"));

  await expect(writeFile(journal.useCases, photo!)).rejects.toMatchObject({ code: "storageFull" });
});
