import type { UseCaseContext } from "../context";

/** Starts a run over every place that awaits a lookup, including those that failed before. */
export async function retryGeocoding(context: UseCaseContext): Promise<void> {
  context.geocodingState.claimedKeys.clear();
  context.jobs.schedule("geocoding");
}
