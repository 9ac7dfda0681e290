import type { UseCaseContext } from "../context";

// TODO: look up the places whose isGeocoded is false.
export async function runGeocodingJob(
  _context: UseCaseContext,
  _signal: AbortSignal,
): Promise<void> {}
