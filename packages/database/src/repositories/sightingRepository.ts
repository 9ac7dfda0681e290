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
};
