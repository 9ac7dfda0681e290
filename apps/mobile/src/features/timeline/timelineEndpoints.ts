import type { LocalDate } from "@oftmet/domain";
import type {
  AnniversarySighting,
  CalendarFilter,
  DaySummary,
  Page,
  TimelineFilter,
  TimelineSighting,
} from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getPagedItems, type PageParam, PAGING_OPTIONS } from "../../store/paging";
import { getTableTags } from "../../store/tags";
import { getSightingTags } from "../sightings/sightingEndpoints";

interface TimelineRequest {
  filter: TimelineFilter;
  /** A new value restarts the query at its first page, which scrolling can have evicted. */
  resetCount: number;
}

export const {
  useListAnniversarySightingsQuery,
  useListCalendarDaysQuery,
  useListTimelineSightingsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listTimelineSightings: build.infiniteQuery<Page<TimelineSighting>, TimelineRequest, PageParam>({
      infiniteQueryOptions: PAGING_OPTIONS,
      queryFn: createQueryFn(({ useCases }, { queryArg, pageParam }) =>
        useCases.listTimelineSightings(queryArg.filter, pageParam.cursor),
      ),
      providesTags: (data) => getSightingTags(getPagedItems(data)),
    }),
    listCalendarDays: build.query<DaySummary[], CalendarFilter>({
      queryFn: createQueryFn(({ useCases }, filter) => useCases.listCalendarDays(filter)),
      providesTags: getTableTags("sightings"),
    }),
    listAnniversarySightings: build.query<AnniversarySighting[], LocalDate>({
      queryFn: createQueryFn(({ useCases }, today) => useCases.listAnniversarySightings(today)),
      providesTags: (sightings) => getSightingTags(sightings?.slice(0, 1)),
    }),
  }),
});
