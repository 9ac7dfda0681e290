import { ENTITY_REPOSITORIES, type Repository } from "@oftmet/database";
import {
  DomainError,
  preferencesSchema,
  themeSettingsSchema,
  timestampSchema,
} from "@oftmet/domain";
import * as z from "zod";

export const FORMAT_NAME = "oftmet-backup";
export const FORMAT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = "journal.json";
export const CSV_ENTRY_NAME = "sightings.csv";

/** 100,000 sightings with stickers need 400,000 entries and about 100 MB of dump. */
export const ARCHIVE_LIMITS = {
  entryCount: 2_000_000,
  /** Of one media file. */
  entryByteCount: 200_000_000,
  /** Of the manifest and the tables together. */
  dumpByteCount: 500_000_000,
};
export type ArchiveLimits = typeof ARCHIVE_LIMITS;

/** The columns that hold the path of a media file. */
export const FILE_COLUMNS = [
  "fileUri",
  "photoUri",
  "thumbnailUri",
  "stickerUri",
  "cutoutUri",
] as const;

export type DumpRow = { id: string } & Partial<
  Record<(typeof FILE_COLUMNS)[number], string | null>
>;

export interface DumpTable {
  name: keyof typeof ENTITY_REPOSITORIES;
  entryName: string;
  repository: Repository<DumpRow>;
}

/** In insertion order. */
export const DUMP_TABLES = Object.entries(ENTITY_REPOSITORIES).map(
  ([name, repository]): DumpTable => ({
    name: name as DumpTable["name"],
    entryName: `tables/${name}.jsonl`,
    repository,
  }),
);

const rowCountSchema = z.int().nonnegative();

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

const manifestSchema = headerSchema.extend({
  createdAt: timestampSchema,
  rowCounts: z.object({
    categories: rowCountSchema,
    fieldDefs: rowCountSchema,
    fieldOptions: rowCountSchema,
    places: rowCountSchema,
    profiles: rowCountSchema,
    sightings: rowCountSchema,
    photos: rowCountSchema,
    // These tables are optional.
    milestoneDefs: rowCountSchema.default(0),
    milestoneUnlocks: rowCountSchema.default(0),
    negatives: rowCountSchema.default(0),
  }),
  settings: z.object({ theme: themeSettingsSchema, preferences: preferencesSchema }),
  missingFiles: z.array(z.string()).default([]),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Throws `backupDamaged` unless `text` is JSON that satisfies `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>, entryName: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new DomainError("backupDamaged", `entry "${entryName}" is invalid: ${String(error)}`);
  }
}

/** Checks the version first, since a later version can have any other shape. */
export function parseManifest(text: string): Manifest {
  const header = parseJson(text, headerSchema.nullable().catch(null), MANIFEST_ENTRY_NAME);
  if (!header) {
    throw new DomainError("backupDataMissing", `manifest lacks the "${FORMAT_NAME}" header`);
  }
  if (header.version > FORMAT_VERSION) {
    throw new DomainError(
      "backupTooNew",
      `version is ${header.version}, expected at most ${FORMAT_VERSION}`,
    );
  }
  return parseJson(text, manifestSchema, MANIFEST_ENTRY_NAME);
}

export function assertWithinLimit(
  limits: ArchiveLimits,
  name: keyof ArchiveLimits,
  value: number,
): void {
  if (value <= limits[name]) return;
  throw new DomainError("backupTooLarge", `${name} is ${value}, expected at most ${limits[name]}`);
}
