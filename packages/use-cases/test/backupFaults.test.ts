import { isEqual } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { exportArchive } from "../../../test/support/backupArchives";
import { collectFaultOutcomes, FAULT_MODES } from "../../../test/support/faultInjection";
import { type JournalSnapshot, takeJournalSnapshot } from "../../../test/support/journalSnapshot";
import { addProfile, createTestJournal } from "../../../test/support/testJournal";

async function createJournalWithProfile(profileName: string) {
  const journal = await createTestJournal({ cutout: "reject" });
  await addProfile(journal, profileName);
  await journal.waitUntilIdle();
  return journal;
}

/** Returns the key of the snapshot that each outcome equals, or else the outcome's `stepName`. */
function classifyOutcomes(
  outcomes: { stepName: string; snapshot: JournalSnapshot }[],
  snapshots: Record<string, JournalSnapshot>,
) {
  return new Set(
    outcomes.map(
      ({ stepName, snapshot }) =>
        Object.keys(snapshots).find((key) => isEqual(snapshots[key], snapshot)) ?? stepName,
    ),
  );
}

describe.each(FAULT_MODES)("with a %s at each file and SQL step", (mode) => {
  it("a restore leaves the old journal when it rejects, and otherwise the new one", async () => {
    const sourceJournal = await createJournalWithProfile("Ginger");
    const journal = await createJournalWithProfile("Captain");
    const sourceUri = await journal.environment.writeCacheFile(await exportArchive(sourceJournal));
    const snapshots = {
      old: await takeJournalSnapshot(journal),
      new: await takeJournalSnapshot(sourceJournal),
    };

    const outcomes = await collectFaultOutcomes(journal, mode, async ({ useCases }) =>
      useCases.restoreBackup((await useCases.stageBackup({ sourceUri }))!),
    );

    const rejections = outcomes.filter(({ isRejected }) => isRejected);
    const completions = outcomes.filter(({ isRejected }) => !isRejected);
    expect(classifyOutcomes(rejections, snapshots)).toEqual(new Set(["old"]));
    expect(classifyOutcomes(completions, snapshots)).toEqual(new Set(["new"]));
  });

  it("an export that rejects changes nothing, not even lastBackupAt", async () => {
    const journal = await createJournalWithProfile("Captain");
    const snapshots = { old: await takeJournalSnapshot(journal) };

    const outcomes = await collectFaultOutcomes(journal, mode, ({ useCases }) =>
      useCases.exportBackup(),
    );

    const rejections = outcomes.filter(({ isRejected }) => isRejected);
    expect(classifyOutcomes(rejections, snapshots)).toEqual(new Set(["old"]));
    const completions = outcomes.filter(({ isRejected }) => !isRejected);
    expect(completions.map(({ stepName }) => stepName).join()).not.toMatch(/Bytes|openFor/);
  });

  it("deleteAllData leaves the old journal or a fresh install", async () => {
    const journal = await createJournalWithProfile("Captain");
    const snapshots = {
      old: await takeJournalSnapshot(journal),
      fresh: await takeJournalSnapshot(await createTestJournal()),
    };

    const outcomes = await collectFaultOutcomes(journal, mode, ({ useCases }) =>
      useCases.deleteAllData(),
    );

    expect(classifyOutcomes(outcomes, snapshots)).toEqual(new Set(["old", "fresh"]));
  });
});
