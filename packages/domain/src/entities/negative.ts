import * as z from "zod";
import { sightingDraftSchema } from "../draft";
import { type Coordinates, latitudeSchema, longitudeSchema, parseCoordinates } from "../geometry";
import { localDateTimeSchema, timestampSchema, utcOffsetSchema } from "../time";
import { idSchema } from "./id";
import { type PlaceLookup, placeLookupSchema } from "./place";

/** Each `…Uri` is a path relative to the document directory. */
export const negativeSchema = z.object({
  id: idSchema,
  photoUri: z.string(),
  thumbnailUri: z.string(),
  contentHash: z.string(),
  draft: sightingDraftSchema,
  source: z.enum(["camera", "import"]),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accuracyMeters: z.number().nullable(),
  /** True while the position request of a camera shot is pending. */
  isLocating: z.boolean(),
  placeLookup: placeLookupSchema.nullable(),
  takenAt: localDateTimeSchema.nullable(),
  utcOffset: utcOffsetSchema.nullable(),
  createdAt: timestampSchema,
});
export type Negative = z.infer<typeof negativeSchema>;

/** Returns what `{ kind: "original" }` refers to in the draft of `negative`. */
export function getNegativeOrigin(negative: Negative): {
  coordinates: Coordinates | null;
  placeLookup: PlaceLookup | null;
} {
  return { coordinates: parseCoordinates(negative), placeLookup: negative.placeLookup };
}
