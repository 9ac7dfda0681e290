import { negativeRepository, type SqlExecutor } from "@oftmet/database";
import { getNegativeOrigin, type Negative } from "@oftmet/domain";
import type { UseCaseContext } from "../context";
import { planPlace } from "../places/resolvePlace";

async function getPlaceName(executor: SqlExecutor, negative: Negative): Promise<string> {
  const { point, placeName } = negative.draft.location;
  const origin = getNegativeOrigin(negative);
  const plan = await planPlace(executor, point, origin);
  return plan ? (placeName ?? plan.place.name) : "";
}

/** Returns the first place name that saving one of `negativeIds` would give, or null. */
export function findNegativePlaceName(
  { database }: UseCaseContext,
  negativeIds: string[],
): Promise<string | null> {
  return database.runQuery(async (executor) => {
    for (const negativeId of negativeIds) {
      const negative = await negativeRepository.findById(executor, negativeId);
      const placeName = negative && (await getPlaceName(executor, negative));
      if (placeName) return placeName;
    }
    return null;
  });
}
