import type { Database } from "@oftmet/database";
import type { JobRunner } from "./jobs/createJobRunner";
import type { Ports } from "./ports";

/** Lasts while the journal is open. A key identifies a place at its current coordinates. */
interface GeocodingState {
  /** The places that a run has taken. Later runs skip them until `retryGeocoding`. */
  claimedKeys: Set<string>;
  attemptCounts: Map<string, number>;
}

/** The first parameter of every use case. */
export interface UseCaseContext extends Ports {
  database: Database;
  jobs: JobRunner<"cutout" | "fileCleanup" | "geocoding">;
  geocodingState: GeocodingState;
  /** Aborts when the journal closes. */
  closeSignal: AbortSignal;
}
