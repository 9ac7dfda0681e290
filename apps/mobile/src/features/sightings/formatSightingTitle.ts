import type { SightingSummary } from "@oftmet/use-cases";
import type { Formatter } from "../../i18n/createFormatter";

/** Returns the profile's name, else the set option's label, else the category's name. */
export function formatSightingTitle(
  { profile, setOption, category }: SightingSummary,
  formatter: Formatter,
): string {
  if (profile) return profile.name;
  return setOption ? formatter.formatOption(setOption) : formatter.formatName(category);
}
