import type { FieldValues } from "@oftmet/domain";
import type { PictureName } from "./getSamplePicture";

export const SAMPLE_DISTRICT = "Xuhui District";

export const SAMPLE_PLACES = {
  "Red porch": { lat: 31.2076, lng: 121.4381 },
  "Corner bakery": { lat: 31.2058, lng: 121.4412 },
  "Willow Park": { lat: 31.2109, lng: 121.4436 },
  "Library steps": { lat: 31.2103, lng: 121.4374 },
  Riverside: { lat: 31.2024, lng: 121.4396 },
  Rooftop: { lat: 31.2081, lng: 121.4452 },
};

export interface SampleShot {
  daysAgo: number;
  time: string;
  place: keyof typeof SAMPLE_PLACES;
  picture?: PictureName;
}

export interface SampleSighting extends SampleShot {
  categoryId: string;
  profileName?: string;
  note?: string;
  values?: FieldValues;
}

type ShotTuple = [
  picture: PictureName,
  daysAgo: number,
  time: string,
  place: SampleShot["place"],
  note?: string,
];

function createSighting(
  categoryId: string,
  [picture, daysAgo, time, place, note]: ShotTuple,
): SampleSighting {
  return { categoryId, picture, daysAgo, time, place, note };
}

function createSetSighting(optionId: string, shot: ShotTuple): SampleSighting {
  const [categoryId = "", fieldName] = optionId.split("-");
  return {
    ...createSighting(categoryId, shot),
    values: { [`${categoryId}-${fieldName}`]: optionId },
  };
}

/** Returns the sightings of `shots`, preceded by meetings without a photo up to `meetCount`. */
function createProfileSightings(
  categoryId: string,
  profileName: string,
  meetCount: number,
  shots: ShotTuple[],
): SampleSighting[] {
  const photoSightings = shots.map((shot) => ({
    ...createSighting(categoryId, shot),
    profileName,
  }));
  const earlierSightings = Array.from(
    { length: meetCount - shots.length },
    (_, index): SampleSighting => {
      const hour = [8, 7, 8, 18, 9, 17, 8, 12, 19][index % 9] ?? 8;
      return {
        categoryId,
        profileName,
        daysAgo: 32 + profileName.length + index * 7,
        time: `${String(hour).padStart(2, "0")}:${10 + ((index * 17) % 50)}`,
        place: photoSightings[index % shots.length]?.place ?? "Red porch",
        values: categoryId === "cat" ? { "cat-fed": index % 5 === 4 } : {},
      };
    },
  );
  return [...earlierSightings, ...photoSightings];
}

export const SAMPLE_SIGHTINGS: SampleSighting[] = [
  ...createProfileSightings("cat", "Ginger", 21, [
    ["cat-02", 0, "08:12", "Corner bakery", "Waited by the door again."],
    ["cat-01", 5, "18:05", "Willow Park"],
    ["cat-02", 12, "07:50", "Library steps", "Followed me for a whole block."],
    ["cat-01", 24, "08:30", "Red porch"],
  ]),
  ...createProfileSightings("cat", "Smoke", 12, [
    ["cat-06", 1, "21:15", "Library steps", "Slow blink. I think we’re friends."],
    ["cat-05", 16, "20:40", "Rooftop"],
  ]),
  ...createProfileSightings("cat", "Captain", 40, [
    ["cat-03", 0, "17:40", "Red porch", "New collar. Very pleased with it."],
  ]),
  ...createProfileSightings("cat", "Pepper", 2, [["cat-07", 12, "13:25", "Riverside"]]),
  ...createProfileSightings("cat", "Button", 8, [["cat-08", 20, "10:02", "Corner bakery"]]),
  ...createProfileSightings("cat", "Biscuit", 30, [
    ["cat-04", 365, "15:30", "Willow Park", "Asleep on the bench."],
  ]),
  ...createProfileSightings("dog", "Maple", 10, [["dog-06", 2, "16:20", "Riverside"]]),
  ...createProfileSightings("dog", "Mochi", 6, [
    ["dog-03", 1, "09:10", "Willow Park", "Mostly fluff."],
  ]),
  ...createProfileSightings("dog", "Scout", 12, [["dog-04", 2, "06:48", "Willow Park"]]),
  createSetSighting("bird-kind-kingfisher", [
    "bird-01",
    0,
    "12:05",
    "Willow Park",
    "Sat still for a whole minute.",
  ]),
  createSetSighting("bird-kind-robin", ["bird-04", 4, "07:35", "Library steps"]),
  createSetSighting("bird-kind-heron", [
    "bird-05",
    7,
    "06:55",
    "Riverside",
    "Breakfast, swallowed whole.",
  ]),
  createSetSighting("bird-kind-parrot", ["bird-06", 18, "11:20", "Willow Park"]),
  createSetSighting("insect-kind-butterfly", ["insect-01", 6, "14:10", "Willow Park"]),
  createSetSighting("cloud-genus-cirrus", [
    "cloud-01",
    2,
    "07:02",
    "Rooftop",
    "Pink for about four minutes.",
  ]),
  createSetSighting("cloud-genus-cumulus", ["cloud-02", 8, "15:45", "Riverside"]),
];

export const SAMPLE_NEGATIVES: (Required<SampleShot> | { picture: PictureName })[] = [
  { picture: "dog-01", daysAgo: 0, time: "11:02", place: "Willow Park" },
  { picture: "bird-04", daysAgo: 0, time: "11:15", place: "Willow Park" },
  { picture: "bird-05", daysAgo: 0, time: "11:31", place: "Willow Park" },
  { picture: "dog-02", daysAgo: 6, time: "16:04", place: "Riverside" },
  { picture: "insect-02", daysAgo: 6, time: "16:22", place: "Riverside" },
  { picture: "cloud-03", daysAgo: 6, time: "16:50", place: "Riverside" },
  { picture: "cat-09" },
];
