import type { UseCaseContext } from "../context";
import { getGeocodingState } from "../jobs/runGeocodingJob";

/** Starts a run over every place that awaits a lookup, including those that failed before. */
export async function retryGeocoding(context: UseCaseContext): Promise<void> {
  getGeocodingState(context).claimedKeys.clear();
  context.jobs.schedule("geocoding");
}
