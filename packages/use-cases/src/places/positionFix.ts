import {
  negativeRepository,
  photoRepository,
  sightingRepository,
  type SqlExecutor,
} from "@oftmet/database";
import { parseCoordinates } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import type { PositionFix } from "../ports";
import { waitForOutcome } from "../waitForOutcome";
import { findOrCreatePlace } from "./resolvePlace";

const POSITION_TIMEOUT_MS = 20_000;

/** Resolves to null when no valid position arrives within `POSITION_TIMEOUT_MS`. Never rejects. */
export async function requestPositionFix({
  locationProvider,
  closeSignal,
}: UseCaseContext): Promise<PositionFix | null> {
  const outcome = await waitForOutcome(locationProvider.getCurrentPosition(), {
    timeoutMs: POSITION_TIMEOUT_MS,
    signal: closeSignal,
  });
  const fix = outcome.status === "resolved" ? outcome.value : null;
  return fix && parseCoordinates(fix) ? fix : null;
}

async function applyFixToSightings(
  context: UseCaseContext,
  executor: SqlExecutor,
  ids: string[],
  fix: PositionFix,
): Promise<void> {
  const sightingIds = await sightingRepository.listUnlocatedIds(executor, ids);
  if (sightingIds.length === 0) return;

  const place = await findOrCreatePlace(context, executor, fix);
  await sightingRepository.assignPlace(executor, sightingIds, {
    placeId: place.id,
    accuracyMeters: fix.accuracyMeters,
  });
  await photoRepository.updateCoordinates(executor, sightingIds, fix);
}

/**
 * Awaits `fixRequest` and stores it on each of `ids`. A sighting takes the id of its negative, so
 * a fix that arrives after Save still finds its row. Never rejects.
 */
export async function applyPositionFix(
  context: UseCaseContext,
  ids: string[],
  fixRequest: Promise<PositionFix | null>,
): Promise<void> {
  const fix = await fixRequest;
  if (context.closeSignal.aborted) return;

  await context.database
    .runTransaction(async (executor) => {
      for (const negative of await negativeRepository.listByIds(executor, ids))
        await negativeRepository.update(executor, { ...negative, ...fix, isLocating: false });
      if (fix) await applyFixToSightings(context, executor, ids, fix);
    })
    .catch(context.reportError);
}
