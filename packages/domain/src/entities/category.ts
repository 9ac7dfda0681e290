import * as z from "zod";
import { timestampSchema } from "../time";
import { idSchema } from "./id";

export const MAX_OPTION_COUNT = 2000;

export const categorySchema = z.object({
  id: idSchema,
  nameEn: z.string(),
  nameZh: z.string(),
  mode: z.enum(["bond", "box"]),
  icon: z.string(),
  builtIn: z.boolean(),
  sort: z.int(),
});
export type Category = z.infer<typeof categorySchema>;

export const fieldDefSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  nameEn: z.string(),
  nameZh: z.string(),
  type: z.enum(["text", "number", "select", "bool"]),
  isSetField: z.boolean(),
  sort: z.int(),
  deletedAt: timestampSchema.nullable(),
});
export type FieldDef = z.infer<typeof fieldDefSchema>;

export const fieldOptionSchema = z.object({
  id: idSchema,
  fieldId: idSchema,
  labelEn: z.string(),
  labelZh: z.string(),
  sort: z.int(),
  deletedAt: timestampSchema.nullable(),
});
export type FieldOption = z.infer<typeof fieldOptionSchema>;

export const milestoneDefSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  nameEn: z.string(),
  nameZh: z.string(),
  triggerType: z.enum(["meetCount", "fieldTrue"]),
  threshold: z.int().positive().nullable(),
  fieldId: idSchema.nullable(),
});
export type MilestoneDef = z.infer<typeof milestoneDefSchema>;
