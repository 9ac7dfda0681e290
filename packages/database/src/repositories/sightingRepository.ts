import { normalizeSearchText, type Sighting, sightingSchema } from "@oftmet/domain";
import { mapValues } from "es-toolkit";
import type { SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";

const repository = createRepository<Sighting>({
  tableName: "sightings",
  schema: sightingSchema,
  booleanColumns: ["isPlaceUserSet"],
  jsonColumns: ["values"],
  derivedColumns: {
    searchText: ({ note }) => normalizeSearchText(note),
    searchValues: ({ values }) =>
      JSON.stringify(mapValues(values, (value) => normalizeSearchText(String(value)))),
  },
});

export const sightingRepository = {
  ...repository,

  deleteByProfile(executor: SqlExecutor, profileId: string): Promise<void> {
    return executor.runStatement("DELETE FROM sightings WHERE profileId = ?", [profileId]);
  },

  /** Returns those of `ids` that have no place, unless the user removed it. */
  async listUnlocatedIds(executor: SqlExecutor, ids: string[]): Promise<string[]> {
    const rows = await executor.selectRows<{ id: string }>(
      `SELECT sighting.id FROM json_each(?) requested
       CROSS JOIN sightings sighting ON sighting.id = requested.value
       WHERE sighting.placeId IS NULL AND NOT sighting.isPlaceUserSet`,
      [JSON.stringify(ids)],
    );
    return rows.map(({ id }) => id);
  },

  assignPlace(
    executor: SqlExecutor,
    ids: string[],
    { placeId, accuracyMeters }: Pick<Sighting, "placeId" | "accuracyMeters">,
  ): Promise<void> {
    return executor.runStatement(
      `UPDATE sightings SET placeId = ?, accuracyMeters = ?
       WHERE id IN (SELECT value FROM json_each(?))`,
      [placeId, accuracyMeters, JSON.stringify(ids)],
    );
  },

  /** Points every sighting whose `column` is `sourceId` at `targetId`. */
  replaceReference(
    executor: SqlExecutor,
    column: "placeId" | "profileId",
    sourceId: string,
    targetId: string,
  ): Promise<void> {
    return executor.runStatement(`UPDATE sightings SET ${column} = ? WHERE ${column} = ?`, [
      targetId,
      sourceId,
    ]);
  },

  /** Deletes table by table, because one cascade through all their indexes overflows the page cache. */
  async deleteByCategory(executor: SqlExecutor, categoryId: string): Promise<void> {
    for (const tableName of ["sighting_values", "photos"]) {
      await executor.runStatement(
        `DELETE FROM ${tableName} WHERE sightingId IN (SELECT id FROM sightings WHERE categoryId = ?)`,
        [categoryId],
      );
    }
    await executor.runStatement("DELETE FROM sightings WHERE categoryId = ?", [categoryId]);
  },
};
