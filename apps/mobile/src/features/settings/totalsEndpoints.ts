import type { JournalTotals } from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getTableTags } from "../../store/tags";

export const { useGetJournalTotalsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getJournalTotals: build.query<JournalTotals, void>({
      queryFn: createQueryFn(({ useCases }) => useCases.getJournalTotals()),
      providesTags: getTableTags("categories", "profiles", "sightings"),
    }),
  }),
});
