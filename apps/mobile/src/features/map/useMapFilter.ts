import { addDays, type Category } from "@oftmet/domain";
import type { MapFilter, ProfileDetail } from "@oftmet/use-cases";
import { skipToken } from "@reduxjs/toolkit/query";
import { useFormatter } from "../../i18n/useFormatter";
import { useCategory } from "../categories/useCategory";
import { useGetProfileDetailQuery } from "../profiles/profileEndpoints";

export const PERIODS = ["all", "today", "week", "month", "year"] as const;
type Period = (typeof PERIODS)[number];

/** What the user chose. It can name a category or profile that has since been deleted. */
export interface FilterSelection {
  categoryId?: string;
  profileId?: string;
  period: Period;
}

export interface ActiveFilter {
  filter: MapFilter;
  category: Category | undefined;
  profile: ProfileDetail | undefined;
  period: Period;
}

/** Each count includes today. */
const PERIOD_DAY_COUNTS = { today: 1, week: 7, month: 30, year: 365 };

/** Resolves `selection`, without a deleted category and without a deleted or hidden profile. */
export function useMapFilter({ categoryId, profileId, period }: FilterSelection): ActiveFilter {
  const { today } = useFormatter();
  const category = useCategory(categoryId);
  const { currentData: profile, error } = useGetProfileDetailQuery(profileId ?? skipToken);
  const isProfileAvailable = !error && profile?.category.mode !== "box";
  const takenFrom = period === "all" ? undefined : addDays(today, 1 - PERIOD_DAY_COUNTS[period]);

  return {
    filter: {
      categoryId: category?.id,
      profileId: isProfileAvailable ? profileId : undefined,
      takenFrom,
    },
    category,
    profile: isProfileAvailable ? profile : undefined,
    period,
  };
}
