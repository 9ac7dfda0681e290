import {
  type AnniversarySighting,
  selectAnniversarySightings,
} from "@oftmet/database/queries/calendar";
import type { LocalDate } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export function listAnniversarySightings(
  { database }: UseCaseContext,
  today: LocalDate,
): Promise<AnniversarySighting[]> {
  return database.runQuery((executor) => selectAnniversarySightings(executor, today));
}
