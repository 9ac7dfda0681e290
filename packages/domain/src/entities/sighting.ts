import * as z from "zod";
import { latitudeSchema, longitudeSchema } from "../geometry";
import { localDateTimeSchema, timestampSchema, utcOffsetSchema } from "../time";
import { idSchema } from "./id";

/** Keyed by fieldId. A select field's value is the id of a FieldOption. */
export const fieldValuesSchema = z.record(idSchema, z.union([z.string(), z.number(), z.boolean()]));
export type FieldValues = z.infer<typeof fieldValuesSchema>;
export type FieldValue = FieldValues[string];

export const sightingSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  profileId: idSchema.nullable(),
  placeId: idSchema.nullable(),
  /** True once the user has chosen or removed the place; a late position fix is then ignored. */
  isPlaceUserSet: z.boolean(),
  /** Accuracy of the position fix that gave the place; null for any other source. */
  accuracyMeters: z.number().nullable(),
  takenAt: localDateTimeSchema,
  utcOffset: utcOffsetSchema.nullable(),
  note: z.string(),
  values: fieldValuesSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Sighting = z.infer<typeof sightingSchema>;

/** The cutout job takes the highest priority first. */
export const CUTOUT_PRIORITY = { batch: 0, interactive: 1 } as const;

/** Each `…Uri` is a path relative to the document directory. */
export const photoSchema = z.object({
  id: idSchema,
  sightingId: idSchema,
  fileUri: z.string(),
  thumbnailUri: z.string(),
  stickerUri: z.string().nullable(),
  /** The subject without its border. */
  cutoutUri: z.string().nullable(),
  cutoutState: z.enum(["pending", "done", "timedOut", "failed"]),
  cutoutPriority: z.int(),
  contentHash: z.string(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  exifTakenAt: localDateTimeSchema.nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

/** The part of a Photo that lists and pins display. */
export type PhotoPreview = Pick<Photo, "id" | "sightingId" | "thumbnailUri" | "stickerUri">;
