import { type Coordinates, type Photo, photoSchema } from "@oftmet/domain";
import type { SqlExecutor } from "../connection";
import { createRepository } from "./createRepository";

const repository = createRepository<Photo>({ tableName: "photos", schema: photoSchema });

export const photoRepository = {
  ...repository,

  async findBySighting(executor: SqlExecutor, sightingId: string): Promise<Photo | null> {
    const [photo] = await repository.list(executor, "WHERE sightingId = ?", [sightingId]);
    return photo ?? null;
  },

  /** Null `coordinates` clears them. */
  updateCoordinates(
    executor: SqlExecutor,
    sightingIds: string[],
    coordinates: Coordinates | null,
  ): Promise<void> {
    return executor.runStatement(
      "UPDATE photos SET lat = ?, lng = ? WHERE sightingId IN (SELECT value FROM json_each(?))",
      [coordinates?.lat ?? null, coordinates?.lng ?? null, JSON.stringify(sightingIds)],
    );
  },

  /** Returns the pending photo with the highest `cutoutPriority`, and among equals the newest row. */
  async findNextPendingCutout(executor: SqlExecutor): Promise<Photo | null> {
    const [photo] = await repository.list(
      executor,
      "WHERE cutoutState = 'pending' ORDER BY cutoutPriority DESC, rowid DESC LIMIT 1",
    );
    return photo ?? null;
  },
};
