import { expect, it } from "vitest";
import { addProfile, createTestJournal, type TestJournal } from "../../../test/support/testJournal";

function advanceDays({ environment }: TestJournal, dayCount: number) {
  environment.now = new Date(environment.now.getTime() + dayCount * 86_400_000);
}

async function createJournalWithDueReminder() {
  const journal = await createTestJournal({ cutout: "reject" });
  await addProfile(journal, "Ginger", 20);
  advanceDays(journal, 30);
  return journal;
}

it.each([
  { dayCount: 30, sightingCount: 20, expected: { newSightingCount: 20 } },
  { dayCount: 29, sightingCount: 20, expected: null },
  { dayCount: 30, sightingCount: 19, expected: null },
])(
  "returns $expected at $dayCount days and $sightingCount sightings after a backup",
  async ({ dayCount, sightingCount, expected }) => {
    const journal = await createTestJournal({ cutout: "reject" });
    await addProfile(journal, "Captain");
    await journal.useCases.exportBackup();
    advanceDays(journal, dayCount);
    await addProfile(journal, "Ginger", sightingCount);

    expect(await journal.useCases.getBackupReminder()).toEqual(expected);
  },
);

it("returns null for a fresh install", async () => {
  const { useCases } = await createTestJournal();

  expect(await useCases.getBackupReminder()).toBeNull();
});

it("counts the days from the first sighting's creation when there is no backup", async () => {
  const journal = await createJournalWithDueReminder();
  expect(await journal.useCases.getBackupReminder()).toEqual({ newSightingCount: 20 });

  advanceDays(journal, -1);

  expect(await journal.useCases.getBackupReminder()).toBeNull();
});

it("returns null after a dismissal, until another 30 days and 20 sightings", async () => {
  const journal = await createJournalWithDueReminder();
  await journal.useCases.dismissBackupReminder();
  advanceDays(journal, 30);
  expect(await journal.useCases.getBackupReminder()).toBeNull();

  await addProfile(journal, "Captain", 20);

  expect(await journal.useCases.getBackupReminder()).toEqual({ newSightingCount: 40 });
});
