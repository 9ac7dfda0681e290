import { expect, it } from "vitest";
import { addSighting, createTestJournal } from "../../../test/support/testJournal";
import { addSightingAt, createLocation, DEVICE_POSITION } from "../../../test/support/testPlaces";

const NO_LOCATION = { point: { kind: "none" }, placeName: null } as const;

it("stores no photo coordinates when the place is removed before the save", async () => {
  const journal = await createTestJournal();

  const { sightingId } = await addSighting(journal, {
    coordinates: DEVICE_POSITION,
    location: NO_LOCATION,
  });

  const { photo } = await journal.useCases.getSightingDetail(sightingId);
  expect(photo).toMatchObject({ lat: null, lng: null });
});

it("clears the photo coordinates when the place of a saved sighting is removed", async () => {
  const journal = await createTestJournal();
  const { sightingId } = await addSighting(journal, { coordinates: DEVICE_POSITION });

  await journal.useCases.updateSighting({ sightingId, changes: { location: NO_LOCATION } });

  const { photo } = await journal.useCases.getSightingDetail(sightingId);
  expect(photo).toMatchObject({ lat: null, lng: null });
});

it("deletes a renamed place with its last sighting", async () => {
  const journal = await createTestJournal();
  const { sightingId } = await addSightingAt(journal, DEVICE_POSITION, { placeName: "Home" });

  await journal.useCases.deleteSighting(sightingId);

  const { point } = createLocation(DEVICE_POSITION);
  const preview = await journal.useCases.previewPlace({ point, origin: {}, sourceId: sightingId });
  expect(preview).toMatchObject({ id: null, name: "" });
});
