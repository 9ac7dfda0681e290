import { type MapFilter, selectTrailPoints } from "@oftmet/database/queries/placeSightings";
import type { Coordinates } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export type TrailFilter = Pick<MapFilter, "takenFrom"> & { profileId: string };

/** Returns the places of a profile's sightings in time order. */
export function listTrailPoints(
  { database }: UseCaseContext,
  filter: TrailFilter,
): Promise<Coordinates[]> {
  return database.runQuery((executor) => selectTrailPoints(executor, filter));
}
