import * as z from "zod";
import { coordinatesSchema } from "../geometry";
import { idSchema } from "./id";

export const PLACE_MERGE_RADIUS_METERS = 30;

/** A position fix with a larger `accuracyMeters` is labelled approximate. */
const MAX_PRECISE_ACCURACY_METERS = 100;

export function isApproximateFix(accuracyMeters: number | null): boolean {
  return accuracyMeters !== null && accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
}

/** A geocoder result with the coordinates that were looked up. */
export const placeLookupSchema = coordinatesSchema.extend({
  name: z.string(),
  district: z.string(),
});
export type PlaceLookup = z.infer<typeof placeLookupSchema>;

export const placeSchema = z.object({
  id: idSchema,
  ...placeLookupSchema.shape,
  userRenamed: z.boolean(),
  /** False while the geocoding job still has to look up `lat` and `lng`. */
  isGeocoded: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;
