import * as z from "zod";
import { timestampSchema } from "../time";

export const SLOT_COUNT = 20;
const MAX_SLOT_CHROMA = 0.37;

const colorSlotSchema = z.object({
  h: z.number().min(0).max(360),
  l: z.number().min(0).max(1),
  c: z.number().min(0).max(MAX_SLOT_CHROMA),
});
export type ColorSlot = z.infer<typeof colorSlotSchema>;

const trackSlotsSchema = z.array(colorSlotSchema).length(SLOT_COUNT);

export const themeSettingsSchema = z.object({
  /** A is the light track and B the dark one. */
  track: z.enum(["A", "B"]),
  slots: z.object({ A: trackSlotsSchema, B: trackSlotsSchema }),
  activeSlot: z.int().min(0).lt(SLOT_COUNT),
  language: z.enum(["en", "zh"]),
});
export type ThemeSettings = z.infer<typeof themeSettingsSchema>;
export type ThemeTrack = ThemeSettings["track"];
export type Language = ThemeSettings["language"];

export const SHARE_TEMPLATES = ["polaroid", "lcd", "stamp", "receipt", "minimal", "gacha"] as const;
export const PROFILE_SORT_ORDERS = ["lastMet", "level", "name"] as const;

export const preferencesSchema = z.object({
  shareTemplate: z.enum(SHARE_TEMPLATES).default("polaroid"),
  isDistrictHidden: z.boolean().default(false),
  profileSortOrder: z.enum(PROFILE_SORT_ORDERS).default("lastMet"),
  lastBackupAt: timestampSchema.nullable().default(null),
  backupReminderDismissedAt: timestampSchema.nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const PRESET_TONES = { A: { l: 0.5, c: 0.13 }, B: { l: 0.8, c: 0.1 } };
const FIRST_PRESET_HUE = 42;

export function getPresetSlot(track: ThemeTrack, slotIndex: number): ColorSlot {
  return { h: (FIRST_PRESET_HUE + (slotIndex * 360) / SLOT_COUNT) % 360, ...PRESET_TONES[track] };
}

export function getActiveSlot({ slots, track, activeSlot }: ThemeSettings): ColorSlot {
  return slots[track][activeSlot] ?? getPresetSlot(track, activeSlot);
}

export function createDefaultThemeSettings(language: Language): ThemeSettings {
  const createSlots = (track: ThemeTrack): ColorSlot[] =>
    Array.from({ length: SLOT_COUNT }, (_, slotIndex) => getPresetSlot(track, slotIndex));
  return {
    track: "A",
    slots: { A: createSlots("A"), B: createSlots("B") },
    activeSlot: 0,
    language,
  };
}

/** Maps a BCP 47 `localeTag` to the language of the first launch. */
export function getDefaultLanguage(localeTag: string): Language {
  return /^zh([-_]|$)/i.test(localeTag) ? "zh" : "en";
}
