import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { addNegative, addSighting, createTestJournal } from "../../../test/support/testJournal";

async function createJournalWithTimes(...times: string[]) {
  const journal = await createTestJournal({ cutout: "reject" });
  for (const takenAt of times) await addSighting(journal, { takenAt });
  return journal;
}

describe.each([
  ["UTC", "+00:00"],
  ["Pacific/Auckland", "+13:00"],
  ["America/Los_Angeles", "-08:00"],
])("in %s", (timeZone, januaryOffset) => {
  beforeEach(() => void vi.stubEnv("TZ", timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  it("stamps a camera shot with the wall-clock time and offset", async () => {
    const { environment, useCases } = await createTestJournal();
    const negativeId = await useCases.createNegativeFromCamera({
      sourceUri: await environment.writeJpeg(),
    });
    expect(await useCases.getNegative(negativeId)).toMatchObject({
      takenAt: "2027-01-09T17:40:00",
      utcOffset: januaryOffset,
    });
  });

  it("keeps an imported time that falls in a daylight-saving gap", async () => {
    const journal = await createTestJournal();
    const negativeId = await addNegative(journal, { dateTime: "2024:03:10 02:30:00" });
    expect((await journal.useCases.getNegative(negativeId)).takenAt).toBe("2024-03-10T02:30:00");
  });

  it("lists the timeline newest first with each day's count", async () => {
    const { useCases } = await createJournalWithTimes(
      "2026-03-01T00:00:00",
      "2026-03-02T00:00:00",
      "2026-03-01T23:59:59",
    );
    expect((await useCases.listTimelineSightings({})).items).toMatchObject([
      { takenAt: "2026-03-02T00:00:00", daySightingCount: 1 },
      { takenAt: "2026-03-01T23:59:59", daySightingCount: 2 },
      { takenAt: "2026-03-01T00:00:00", daySightingCount: 2 },
    ]);
  });

  it("starts the timeline at the end of endDate", async () => {
    const { useCases } = await createJournalWithTimes("2026-03-01T23:59:59", "2026-03-02T00:00:00");
    expect((await useCases.listTimelineSightings({ endDate: "2026-03-01" })).items).toMatchObject([
      { takenAt: "2026-03-01T23:59:59" },
    ]);
  });

  it("ends a leap February's calendar on the 29th, with that day's photo", async () => {
    const journal = await createTestJournal();
    const { sightingId } = await addSighting(journal, { takenAt: "2024-02-29T23:00:00" });
    const days = await journal.useCases.listCalendarDays({ month: "2024-02" });
    expect(days.at(-1)).toMatchObject({
      date: "2024-02-29",
      sightingCount: 1,
      cover: { sightingId },
    });
  });

  it("lists as anniversaries only the same date of earlier years", async () => {
    const { useCases } = await createJournalWithTimes(
      "2027-01-09T08:00:00",
      "2026-01-09T23:59:59",
      "2026-01-10T00:00:00",
      "2019-01-09T00:00:00",
    );
    expect(await useCases.listAnniversarySightings("2027-01-09")).toMatchObject([
      { yearCount: 1 },
      { yearCount: 8 },
    ]);
  });
});

it("counts only the filtered category in the calendar", async () => {
  const { useCases } = await createJournalWithTimes("2026-03-01T10:00:00");
  const [day] = await useCases.listCalendarDays({ month: "2026-03", categoryId: "dog" });
  expect(day).toEqual({ date: "2026-03-01", sightingCount: 0, cover: null });
});

it("ranks a first sighting above a more recent anniversary", async () => {
  const journal = await createJournalWithTimes("2026-01-09T10:00:00");
  await addSighting(journal, { profileName: "Biscuit", takenAt: "2024-01-09T10:00:00" });
  const [sighting] = await journal.useCases.listAnniversarySightings("2027-01-09");
  expect(sighting).toMatchObject({ isFirstSighting: true, profile: { name: "Biscuit" } });
});
