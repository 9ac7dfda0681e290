import type { PlaceSummary } from "@oftmet/use-cases";
import type { TFunction } from "i18next";

/** Returns the district, if any, and the sighting count. */
export function formatPlaceDetail({ district, sightingCount }: PlaceSummary, t: TFunction): string {
  const countText = t("common.sightingCount", { count: sightingCount });
  return district ? t("common.detailPair", { first: district, second: countText }) : countText;
}
