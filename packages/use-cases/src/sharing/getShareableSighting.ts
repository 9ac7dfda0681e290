import {
  fieldDefRepository,
  fieldOptionRepository,
  photoRepository,
  type SetProgress,
  sightingRepository,
} from "@oftmet/database";
import {
  type MeetCounts,
  selectProfileMeetCounts,
  selectSetOptionMeetCounts,
} from "@oftmet/database/queries/meetCounts";
import { selectSightingSummary } from "@oftmet/database/queries/sightingSummaries";
import {
  type BilingualLabel,
  type BilingualName,
  getLocalDate,
  type LocalDate,
  type Photo,
} from "@oftmet/domain";
import { pick } from "es-toolkit";
import type { UseCaseContext } from "../context";

export type PhotoPaths = Pick<Photo, "fileUri" | "stickerUri" | "cutoutUri">;

/** What may leave the phone: no place name, coordinates, time, note or typed field value. */
export interface ShareableSighting extends MeetCounts {
  category: BilingualName;
  profileName: string | null;
  setOption: BilingualLabel | null;
  /** Null without `setOption`. */
  setProgress: SetProgress | null;
  date: LocalDate;
  district: string | null;
  /** The boolean fields whose value is true. */
  checkedFields: BilingualName[];
  photo: PhotoPaths | null;
}

const SINGLE_MEET_COUNTS: MeetCounts = { meetNumber: 1, meetCount: 1 };

export function getShareableSighting(
  { database }: UseCaseContext,
  sightingId: string,
): Promise<ShareableSighting> {
  return database.runQuery(async (executor) => {
    const summary = await selectSightingSummary(executor, sightingId);
    const { category, profile, setOption, place } = summary;
    const sighting = await sightingRepository.getById(executor, sightingId);
    const fields = await fieldDefRepository.listByCategory(executor, category.id);
    const photo = await photoRepository.findBySighting(executor, sightingId);
    const profileCounts = profile && (await selectProfileMeetCounts(executor, sighting));
    const optionCounts = setOption && (await selectSetOptionMeetCounts(executor, sighting));
    const setProgress =
      setOption && (await fieldOptionRepository.getSetProgress(executor, category.id));

    return {
      ...(profileCounts ?? optionCounts ?? SINGLE_MEET_COUNTS),
      category: pick(category, ["nameEn", "nameZh"]),
      profileName: profile?.name ?? null,
      setOption: setOption && pick(setOption, ["labelEn", "labelZh"]),
      setProgress,
      date: getLocalDate(sighting.takenAt),
      district: place?.district || null,
      checkedFields: fields
        .filter((field) => sighting.values[field.id] === true)
        .map((field) => pick(field, ["nameEn", "nameZh"])),
      photo: photo && pick(photo, ["fileUri", "stickerUri", "cutoutUri"]),
    };
  });
}
