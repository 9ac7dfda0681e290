import { getRegionAround } from "@oftmet/domain";
import type { GeocoderResult } from "@oftmet/use-cases";
import { range } from "es-toolkit";
import { describe, expect, it, vi } from "vitest";
import { createPlacesJournal } from "../../../test/support/createPlacesJournal";
import {
  addNegative,
  createTestJournal,
  restartJournal,
  type TestJournal,
} from "../../../test/support/testJournal";
import {
  addSightingAt,
  createLocation,
  getPlace,
  getPointNorth,
  DEVICE_POSITION,
} from "../../../test/support/testPlaces";

const RESULT = { name: "Wukang Road", district: "Xuhui District" };

function spyOnLookup({ environment }: TestJournal) {
  return vi.spyOn(environment.ports.geocoder, "lookup");
}

/** Returns the function that answers the next lookup. */
function deferNextLookup(journal: TestJournal) {
  let resolveLookup: (result: GeocoderResult) => void;
  spyOnLookup(journal).mockReturnValueOnce(new Promise((resolve) => (resolveLookup = resolve)));
  return async (result: GeocoderResult) => {
    resolveLookup(result);
    await journal.waitUntilIdle();
  };
}

function createPendingPlaces(placeCount: number) {
  return createPlacesJournal(range(placeCount).map((index) => getPointNorth(index * 100)));
}

async function retryUntilIdle(journal: TestJournal) {
  await journal.useCases.retryGeocoding();
  if (vi.isFakeTimers()) await vi.advanceTimersByTimeAsync(600_000);
  await journal.waitUntilIdle();
}

async function countNamedPlaces({ useCases }: TestJournal) {
  const { places } = await useCases.getMapContent({
    filter: {},
    region: getRegionAround(DEVICE_POSITION, 20_000),
  });
  return places.filter(({ name }) => name !== "").length;
}

describe("a lookup", () => {
  it("names a new place from its own coordinates", async () => {
    const journal = await createTestJournal();
    const lookup = spyOnLookup(journal).mockResolvedValue(RESULT);
    const { sightingId } = await addSightingAt(journal, { lat: 51.5, lng: -0.12 });
    await journal.waitUntilIdle();
    expect(lookup.mock.calls).toEqual([[51.5, -0.12]]);
    expect(await getPlace(journal, sightingId)).toMatchObject(RESULT);
  });

  it.each(["null", "reject"] as const)(
    "leaves coordinates and an empty name on %s",
    async (geocoder) => {
      const journal = await createTestJournal({ geocoder });
      const { sightingId } = await addSightingAt(journal, DEVICE_POSITION);
      await journal.waitUntilIdle();
      expect(await getPlace(journal, sightingId)).toMatchObject({ ...DEVICE_POSITION, name: "" });
    },
  );

  it.each([
    [7999, RESULT.name],
    [8000, ""],
  ])("answered after %d ms gives the name %j", async (delayMs, expectedName) => {
    const journal = await createPendingPlaces(1);
    const answerLookup = deferNextLookup(journal);
    vi.useFakeTimers();
    await journal.useCases.retryGeocoding();
    await vi.advanceTimersByTimeAsync(delayMs);
    await answerLookup(RESULT);
    expect((await getPlace(journal, "sighting-0"))?.name).toBe(expectedName);
  });

  it("fills only the district of a place that was renamed meanwhile", async () => {
    const journal = await createTestJournal();
    const answerLookup = deferNextLookup(journal);
    const { sightingId } = await addSightingAt(journal, DEVICE_POSITION);
    await addSightingAt(journal, DEVICE_POSITION, { placeName: "Red porch" });
    await answerLookup(RESULT);
    expect(await getPlace(journal, sightingId)).toMatchObject({ ...RESULT, name: "Red porch" });
  });

  it("is discarded when the place was moved meanwhile", async () => {
    const journal = await createTestJournal();
    const answerLookup = deferNextLookup(journal);
    const { sightingId, placeId } = await addSightingAt(journal, DEVICE_POSITION);
    const location = createLocation(getPointNorth(5000), { movedPlaceId: placeId });
    await journal.useCases.updateSighting({ sightingId, changes: { location } });
    await answerLookup({ name: "Old Street", district: "Old District" });
    expect((await getPlace(journal, sightingId))?.district).toBe("Xuhui District");
  });

  it("stored on a negative names its place without a second lookup", async () => {
    const journal = await createTestJournal();
    const lookup = spyOnLookup(journal).mockResolvedValue(RESULT);
    const sourceId = await addNegative(journal, {
      coordinates: DEVICE_POSITION,
      dateTime: "2026:06:01 12:00:00",
    });
    const { lat, lng } = await journal.useCases.getNegative(sourceId);
    await journal.useCases.geocodeDraftPoint({ sourceId, lat: lat!, lng: lng! });
    await journal.useCases.createSightingsFromNegatives({
      negativeIds: [sourceId],
      draft: { categoryId: "cat", profile: { kind: "none" } },
    });
    await journal.waitUntilIdle();
    expect(await getPlace(journal, sourceId)).toMatchObject(RESULT);
    expect(lookup).toHaveBeenCalledOnce();
  });
});

describe("the geocoding job", () => {
  it.each(["null", "reject"] as const)("retries at launch after %s", async (geocoder) => {
    const journal = await createTestJournal({ geocoder });
    await addSightingAt(journal, DEVICE_POSITION);
    await journal.waitUntilIdle();
    journal.environment.settings.geocoder = "resolve";
    const restartedJournal = await restartJournal(journal);
    await restartedJournal.waitUntilIdle();
    expect(await countNamedPlaces(restartedJournal)).toBe(1);
  });

  it("stops at the first failure", async () => {
    const journal = await createPendingPlaces(5);
    const lookup = spyOnLookup(journal).mockResolvedValueOnce(RESULT);
    await retryUntilIdle(journal);
    expect(lookup).toHaveBeenCalledTimes(2);
  });

  it("continues past a null result without repeating it", async () => {
    const journal = await createPendingPlaces(5);
    const lookup = spyOnLookup(journal).mockResolvedValueOnce(null).mockResolvedValue(RESULT);
    await retryUntilIdle(journal);
    expect(await countNamedPlaces(journal)).toBe(4);
    expect(lookup).toHaveBeenCalledTimes(5);
  });

  it("names the other places when the newest one always fails", async () => {
    const journal = await createPlacesJournal([
      getPointNorth(100),
      getPointNorth(200),
      DEVICE_POSITION,
    ]);
    spyOnLookup(journal).mockImplementation(async (lat) => {
      if (lat === DEVICE_POSITION.lat) throw new Error("isoCountryCode is null");
      return RESULT;
    });
    await retryUntilIdle(journal);
    expect(await countNamedPlaces(journal)).toBe(2);
  });

  it("makes 40 lookups a minute", async () => {
    const journal = await createPendingPlaces(120);
    const lookup = spyOnLookup(journal).mockResolvedValue(RESULT);
    vi.useFakeTimers();
    await journal.useCases.retryGeocoding();
    await vi.advanceTimersByTimeAsync(59_000);
    expect(lookup).toHaveBeenCalledTimes(40);
  });

  it("names all of 120 places later when the geocoder refuses after 50", async () => {
    const journal = await createPendingPlaces(120);
    let remainingQuota = 0;
    spyOnLookup(journal).mockImplementation(async () => {
      if (remainingQuota-- <= 0) throw new Error("ERR_GEOCODING_NETWORK");
      return RESULT;
    });
    vi.useFakeTimers();

    for (const expectedCount of [50, 100, 120]) {
      remainingQuota = 50;
      await retryUntilIdle(journal);
      expect(await countNamedPlaces(journal)).toBe(expectedCount);
    }
  });

  it.each([
    ["a hanging lookup", "hang"],
    ["the pacing delay", "resolve"],
  ] as const)("aborts %s when the journal closes", async (_description, geocoder) => {
    const journal = await createPendingPlaces(41);
    journal.environment.settings.geocoder = geocoder;
    vi.useFakeTimers();
    await journal.useCases.retryGeocoding();
    await vi.advanceTimersByTimeAsync(0);
    expect(vi.getTimerCount()).toBe(1);
    await journal.close();
    expect(vi.getTimerCount()).toBe(0);
  });
});
