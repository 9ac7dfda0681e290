import * as z from "zod";
import { idSchema } from "./entities/id";
import { fieldValuesSchema } from "./entities/sighting";
import { coordinatesSchema } from "./geometry";
import { localDateTimeSchema } from "./time";

const profileChoiceSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("none") }),
  z.object({ kind: z.literal("existing"), profileId: idSchema }),
  z.object({ kind: z.literal("new"), name: z.string() }),
]);
export type ProfileChoice = z.infer<typeof profileChoiceSchema>;

const pointChoiceSchema = z.discriminatedUnion("kind", [
  // The negative's coordinates, or the saved sighting's place.
  z.object({ kind: z.literal("original") }),
  z.object({ kind: z.literal("none") }),
  z.object({ kind: z.literal("place"), placeId: idSchema }),
  // With `movedPlaceId`, that place moves to `coordinates` with all its sightings.
  z.object({
    kind: z.literal("coordinates"),
    coordinates: coordinatesSchema,
    movedPlaceId: idSchema.nullable(),
  }),
]);

const locationDraftSchema = z.object({
  point: pointChoiceSchema,
  /** The name that the user gave the place; null leaves the name unchanged. */
  placeName: z.string().nullable(),
});
export type LocationDraft = z.infer<typeof locationDraftSchema>;

/** The state of the sighting form. Text is as typed, and is validated only on save. */
export const sightingDraftSchema = z.object({
  categoryId: idSchema.nullable().default(null),
  profile: profileChoiceSchema.default({ kind: "none" }),
  values: fieldValuesSchema.default({}),
  note: z.string().default(""),
  /** The time that the user set; null keeps the photo's or the saved sighting's time. */
  takenAt: localDateTimeSchema.nullable().default(null),
  location: locationDraftSchema.default({ point: { kind: "original" }, placeName: null }),
});
export type SightingDraft = z.infer<typeof sightingDraftSchema>;

export const EMPTY_DRAFT: SightingDraft = sightingDraftSchema.parse({});
