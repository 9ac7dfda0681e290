import type { SearchResults } from "@oftmet/use-cases";
import { api, createQueryFn } from "../../store/api";
import { getTableTags } from "../../store/tags";
import { getSightingTags } from "../sightings/sightingEndpoints";

export const { useSearchJournalQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    searchJournal: build.query<SearchResults, string>({
      queryFn: createQueryFn(({ useCases }, text) => useCases.searchJournal(text)),
      providesTags: [...getSightingTags(), ...getTableTags("places")],
    }),
  }),
});
