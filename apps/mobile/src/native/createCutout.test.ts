import { expect, it, vi } from "vitest";
import { createJpeg } from "../../../../test/support/testImages";
import { createTestEnvironment } from "../../../../test/support/testJournal";
import { createCutout } from "./createCutout";

it("deletes its first file when the second cannot be written", async () => {
  const { fileStore, ports, skia } = await createTestEnvironment();
  const writeBytes = vi
    .fn()
    .mockImplementationOnce(fileStore.writeBytes)
    .mockRejectedValue(new Error("ENOSPC"));
  const cutout = createCutout({
    createId: ports.createId,
    extractSubject: async () => createJpeg(skia),
    fileStore: { ...fileStore, writeBytes },
    skia,
    waitUntilIdle: vi.fn(),
  });

  await expect(cutout.run("photo.jpg")).rejects.toThrow("ENOSPC");
  expect(await fileStore.listFiles(fileStore.cacheDirectoryUri)).toEqual([]);
});
