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

async function applyFixToSighting(
  context: UseCaseContext,
  executor: SqlExecutor,
  sightingId: string,
  fix: PositionFix,
): Promise<void> {
  const sighting = await sightingRepository.findById(executor, sightingId);
  if (!sighting || sighting.isPlaceUserSet || sighting.placeId !== null) return;

  const place = await findOrCreatePlace(context, executor, fix);
  await sightingRepository.update(executor, {
    ...sighting,
    placeId: place.id,
    accuracyMeters: fix.accuracyMeters,
  });
  const photo = await photoRepository.findBySighting(executor, sightingId);
  if (photo) await photoRepository.update(executor, { ...photo, lat: fix.lat, lng: fix.lng });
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
      for (const id of ids) {
        const negative = await negativeRepository.findById(executor, id);
        if (negative)
          await negativeRepository.update(executor, { ...negative, ...fix, isLocating: false });
        else if (fix) await applyFixToSighting(context, executor, id, fix);
      }
    })
    .catch(context.reportError);
}
