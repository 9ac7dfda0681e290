import type { LocationDraft } from "@oftmet/domain";
import { delay } from "es-toolkit";
import { expect, it, vi } from "vitest";
import { deferPositionFix } from "../../../test/support/profileFixtures";
import { createTestJournal, type TestJournal } from "../../../test/support/testJournal";
import {
  createLocation,
  getPlace,
  getPointNorth,
  DEVICE_POSITION,
} from "../../../test/support/testPlaces";

const FIX = { ...DEVICE_POSITION, accuracyMeters: 8 };

async function takeShot({ environment, useCases }: TestJournal) {
  return useCases.createNegativeFromCamera({ sourceUri: await environment.writeJpeg() });
}

/** The shot's position request stays pending until `deliverFix`. */
async function takeShotWithPendingFix() {
  const journal = await createTestJournal();
  const resolveFix = deferPositionFix(journal.environment);
  const id = await takeShot(journal);

  async function deliverFix(fix = FIX) {
    resolveFix(fix);
    await delay(0);
  }
  function saveShot(draft: { location?: LocationDraft } = {}) {
    return journal.useCases.createSightingsFromNegatives({
      negativeIds: [id],
      draft: { categoryId: "cat", profile: { kind: "none" }, ...draft },
    });
  }
  return { journal, id, deliverFix, saveShot };
}

it("stores a fix on the negative", async () => {
  const { journal, id, deliverFix } = await takeShotWithPendingFix();
  await deliverFix();
  expect(await journal.useCases.getNegative(id)).toMatchObject({ ...FIX, isLocating: false });
});

it("saves at the position of the shutter after the phone has moved", async () => {
  const { journal, id, deliverFix, saveShot } = await takeShotWithPendingFix();
  await deliverFix();
  journal.environment.settings.position = { ...FIX, ...getPointNorth(5000) };
  await saveShot();
  expect(await getPlace(journal, id)).toMatchObject(DEVICE_POSITION);
});

it("gives a saved sighting its place when the fix arrives after Save", async () => {
  const { journal, id, deliverFix, saveShot } = await takeShotWithPendingFix();
  await saveShot();
  expect(await getPlace(journal, id)).toBeNull();
  await deliverFix();
  expect(await getPlace(journal, id)).toMatchObject(DEVICE_POSITION);
});

it("keeps the point that the user set when a late fix arrives", async () => {
  const { journal, id, deliverFix, saveShot } = await takeShotWithPendingFix();
  await saveShot({ location: createLocation(getPointNorth(500)) });
  await deliverFix();
  expect(await getPlace(journal, id)).toMatchObject(getPointNorth(500));
});

it("keeps a removed place removed when a late fix arrives", async () => {
  const { journal, id, deliverFix, saveShot } = await takeShotWithPendingFix();
  await saveShot({ location: { point: { kind: "none" }, placeName: null } });
  await deliverFix();
  expect(await getPlace(journal, id)).toBeNull();
});

it("ignores a fix for a discarded negative", async () => {
  const { journal, id, deliverFix } = await takeShotWithPendingFix();
  await journal.useCases.deleteNegatives([id]);
  const listener = vi.fn();
  journal.subscribeToChanges(listener);
  await deliverFix();
  expect(listener).not.toHaveBeenCalled();
});

it("treats a fix at 0,0 as no location", async () => {
  const { journal, id, deliverFix } = await takeShotWithPendingFix();
  await deliverFix({ ...FIX, lat: 0, lng: 0 });
  expect(await journal.useCases.getNegative(id)).toMatchObject({ lat: null, isLocating: false });
});

it("stops locating after 20 s", async () => {
  const journal = await createTestJournal({ locationService: "hang" });
  vi.useFakeTimers();
  const id = await takeShot(journal);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(await journal.useCases.getNegative(id)).toMatchObject({ lat: null, isLocating: false });
});
