import { formatUtcFields, getPresetSlot, SHARE_TEMPLATES, SLOT_COUNT } from "@oftmet/domain";
import { range } from "es-toolkit";
import fc from "fast-check";

const text = fc.oneof(
  fc.string({ unit: "grapheme" }),
  fc.constantFrom("橘猫", "=1+1", 'a "quoted",\r\nline\u2028', "\\n", "猫".repeat(10_000)),
);
const date = fc.date({
  min: new Date("1900-01-01"),
  max: new Date("2100-01-01"),
  noInvalidDate: true,
});
const timestamp = date.map((value) => value.toISOString());
const localDateTime = date.map(formatUtcFields);
const utcOffset = fc.constantFrom(null, "+08:00", "-03:30");
const lat = fc.double({ min: -90, max: 90, noNaN: true });
const lng = fc.double({ min: -180, max: 180, noNaN: true });
const accuracyMeters = fc.option(fc.double({ min: 0, max: 5000, noNaN: true }));
const names = { nameEn: text, nameZh: text };
const fieldValue = fc.oneof(
  text,
  fc.boolean(),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
);

const createIds = (prefix: string, count: number) => range(count).map((index) => prefix + index);
const selectId = (ids: string[]) => fc.constantFrom(...ids);
const selectOptionalId = (ids: string[]) => fc.constantFrom(null, ...ids);

function createRows(
  ids: string[],
  getColumns: (id: string) => Record<string, fc.Arbitrary<unknown>>,
) {
  return fc.tuple(...ids.map((id) => fc.record({ id: fc.constant(id), ...getColumns(id) })));
}

function createTables(
  counts: Record<"category" | "place" | "profile" | "sighting" | "negative", number>,
) {
  const categoryIds = createIds("category", counts.category);
  const fieldIds = createIds("field", 4);
  const optionIds = createIds("option", 4);
  const milestoneIds = createIds("milestone", 2);
  const placeIds = createIds("place", counts.place);
  const profileIds = createIds("profile", counts.profile);
  const sightingIds = createIds("sighting", counts.sighting);
  // A photo has the id of its sighting. The first sighting has none.
  const photoIds = sightingIds.slice(1);
  const values = fc.dictionary(selectId(fieldIds), fc.oneof(fieldValue, selectId(optionIds)));

  return fc.record({
    categories: createRows(categoryIds, () => ({
      ...names,
      mode: fc.constantFrom("bond", "box"),
      icon: text,
      builtIn: fc.boolean(),
      sort: fc.integer(),
    })),
    fieldDefs: createRows(fieldIds, () => ({
      ...names,
      categoryId: selectId(categoryIds),
      type: fc.constantFrom("text", "number", "select", "bool"),
      isSetField: fc.boolean(),
      sort: fc.integer(),
      deletedAt: fc.option(timestamp, { freq: 2 }),
    })),
    fieldOptions: createRows(optionIds, () => ({
      fieldId: selectId(fieldIds),
      labelEn: text,
      labelZh: text,
      sort: fc.integer(),
      deletedAt: fc.option(timestamp, { freq: 2 }),
    })),
    milestoneDefs: createRows(milestoneIds, () => ({
      ...names,
      categoryId: selectId(categoryIds),
      triggerType: fc.constantFrom("meetCount", "fieldTrue"),
      threshold: fc.option(fc.integer({ min: 1 })),
      fieldId: selectOptionalId(fieldIds),
    })),
    places: createRows(placeIds, () => ({
      name: text,
      district: text,
      lat,
      lng,
      userRenamed: fc.boolean(),
      // False would let the geocoding job change the row.
      isGeocoded: fc.constant(true),
    })),
    profiles: createRows(profileIds, () => ({
      categoryId: selectId(categoryIds),
      name: text,
      coverPhotoId: selectOptionalId(photoIds),
      coverFollowsLatest: fc.boolean(),
      createdAt: timestamp,
    })),
    sightings: createRows(sightingIds, () => ({
      categoryId: selectId(categoryIds),
      profileId: selectOptionalId(profileIds),
      placeId: selectOptionalId(placeIds),
      isPlaceUserSet: fc.boolean(),
      accuracyMeters,
      takenAt: localDateTime,
      utcOffset,
      note: text,
      values,
      createdAt: timestamp,
      updatedAt: timestamp,
    })),
    photos: createRows(photoIds, (id) => ({
      sightingId: fc.constant(id),
      fileUri: fc.constant(`media/${id}.jpg`),
      thumbnailUri: fc.constant(`media/${id}-thumbnail.jpg`),
      stickerUri: fc.constantFrom(null, `media/${id}-sticker.png`),
      cutoutUri: fc.constantFrom(null, `media/${id}-cutout.png`),
      cutoutState: fc.constantFrom("done", "timedOut", "failed"),
      cutoutPriority: fc.nat(1),
      contentHash: fc.uuid(),
      lat: fc.option(lat),
      lng: fc.option(lng),
      exifTakenAt: fc.option(localDateTime),
    })),
    milestoneUnlocks: createRows(profileIds, (id) => ({
      ...names,
      profileId: fc.constant(id),
      milestoneId: selectOptionalId(milestoneIds),
      sightingId: selectOptionalId(sightingIds),
      unlockedAt: localDateTime,
    })),
    negatives: createRows(createIds("negative", counts.negative), (id) => ({
      photoUri: fc.constant(`media/${id}.jpg`),
      thumbnailUri: fc.constant(`media/${id}-thumbnail.jpg`),
      contentHash: fc.uuid(),
      draft: fc.record({
        categoryId: selectOptionalId(categoryIds),
        profile: fc.record({ kind: fc.constant("new"), name: text }),
        values,
        note: text,
        takenAt: fc.option(localDateTime),
        location: fc.record({ point: fc.constant({ kind: "none" }), placeName: fc.option(text) }),
      }),
      source: fc.constantFrom("camera", "import"),
      lat: fc.option(lat),
      lng: fc.option(lng),
      accuracyMeters,
      isLocating: fc.constant(false),
      placeLookup: fc.option(fc.record({ lat, lng, name: text, district: text })),
      takenAt: fc.option(localDateTime),
      utcOffset,
      createdAt: timestamp,
    })),
  });
}

const slots = fc.array(
  fc.nat(360).map((h) => ({ ...getPresetSlot("A", 0), h })),
  { minLength: SLOT_COUNT, maxLength: SLOT_COUNT },
);

/** Rows that satisfy the schemas and foreign keys, with settings and the content of their files. */
export const journalArbitrary = fc.record({
  tables: fc
    .record({
      category: fc.integer({ min: 1, max: 3 }),
      place: fc.nat(3),
      profile: fc.nat(3),
      sighting: fc.nat(8),
      negative: fc.nat(3),
    })
    .chain(createTables),
  theme: fc.record({
    track: fc.constantFrom("A", "B"),
    slots: fc.record({ A: slots, B: slots }),
    activeSlot: fc.nat(SLOT_COUNT - 1),
    language: fc.constantFrom("en", "zh"),
  }),
  preferences: fc.record({
    shareTemplate: fc.constantFrom(...SHARE_TEMPLATES),
    isDistrictHidden: fc.boolean(),
    backupReminderDismissedAt: fc.option(timestamp),
  }),
  /** Returns the content of a path, or null for a missing file. */
  getFileContent: fc.func(fc.option(fc.uint8Array({ maxLength: 300, size: "max" }))),
});
