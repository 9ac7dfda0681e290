import type { Sighting } from "@oftmet/domain";
import { selectRow, type SqlExecutor } from "../connection";

export interface MeetCounts {
  /** The position of the sighting in time order, from 1. */
  meetNumber: number;
  meetCount: number;
}

/** Counts among the sightings of the same profile. Returns null without one. */
export function selectProfileMeetCounts(
  executor: SqlExecutor,
  { id, profileId, takenAt }: Sighting,
): Promise<MeetCounts | null> {
  return selectRow(
    executor,
    `SELECT meetCount, meetCount - (SELECT count(*) FROM sightings
       WHERE profileId = profile.id AND (takenAt, id) > (?, ?)) AS meetNumber
     FROM profiles profile WHERE id = ?`,
    [takenAt, id, profileId],
  );
}

/** Counts among the sightings of the same set option. Returns null without one. */
export function selectSetOptionMeetCounts(
  executor: SqlExecutor,
  { id }: Sighting,
): Promise<MeetCounts | null> {
  return selectRow(
    executor,
    `SELECT option.sightingCount AS meetCount,
       option.sightingCount - (SELECT count(*) FROM sighting_values
         WHERE fieldId = entry.fieldId AND value = entry.value
           AND (takenAt, sightingId) > (entry.takenAt, entry.sightingId)) AS meetNumber
     FROM sighting_values entry
     CROSS JOIN field_defs field ON field.id = entry.fieldId
     CROSS JOIN field_options option ON option.id = entry.value
     WHERE entry.sightingId = ? AND field.isSetField AND field.deletedAt IS NULL`,
    [id],
  );
}
