import * as z from "zod";
import { localDateTimeSchema, timestampSchema } from "../time";
import { idSchema } from "./id";

export const profileSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  name: z.string(),
  /** Applies only while `coverFollowsLatest` is false and the photo belongs to this profile. */
  coverPhotoId: idSchema.nullable(),
  coverFollowsLatest: z.boolean(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** Holds a copy of the milestone's names, because it outlives its milestone and its sighting. */
export const milestoneUnlockSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  milestoneId: idSchema.nullable(),
  sightingId: idSchema.nullable(),
  nameEn: z.string(),
  nameZh: z.string(),
  unlockedAt: localDateTimeSchema,
});
export type MilestoneUnlock = z.infer<typeof milestoneUnlockSchema>;
