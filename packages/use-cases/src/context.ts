import type { Database } from "@oftmet/database";
import type { JobRunner } from "./jobs/createJobRunner";
import type { Ports } from "./ports";

/** The first parameter of every use case. */
export interface UseCaseContext extends Ports {
  database: Database;
  jobs: JobRunner<"cutout" | "fileCleanup" | "geocoding">;
  /** Aborts when the journal closes. */
  closeSignal: AbortSignal;
}
