import * as z from "zod";
import { sightingDraftSchema } from "../draft";
import { latitudeSchema, longitudeSchema } from "../geometry";
import { localDateTimeSchema, timestampSchema, utcOffsetSchema } from "../time";
import { idSchema } from "./id";
import { placeLookupSchema } from "./place";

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
