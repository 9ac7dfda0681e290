import { getLocalDate, type LocalDateTime } from "@oftmet/domain";
import type { Formatter } from "./createFormatter";

/** A full date for a narrow grid cell: "14 Oct 2026", or "2026.10.14" in Chinese. */
export function formatCompactDate(
  value: LocalDateTime,
  { language, formatDate }: Formatter,
): string {
  return language === "zh" ? getLocalDate(value).replaceAll("-", ".") : formatDate(value);
}
