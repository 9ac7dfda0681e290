import type { SqlExecutor } from "@oftmet/database";
import {
  type OptionMatch,
  type PlaceMatch,
  type ProfileMatch,
  selectOptionMatches,
  selectPlaceMatches,
  selectProfileMatches,
  selectSightingMatches,
  type SightingMatch,
} from "@oftmet/database/queries/search";
import { parseText } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

export interface MatchGroup<Match> {
  matches: Match[];
  /** True when more rows match than `matches` holds. */
  isTruncated: boolean;
}

export interface SearchResults {
  /** The trimmed text that was searched for. */
  searchText: string;
  profiles: MatchGroup<ProfileMatch>;
  options: MatchGroup<OptionMatch>;
  places: MatchGroup<PlaceMatch>;
  sightings: MatchGroup<SightingMatch>;
}

const MAX_MATCH_COUNT = 30;

/** Ignores letter case and character width. Blank `input` matches nothing. */
export function searchJournal({ database }: UseCaseContext, input: string): Promise<SearchResults> {
  return database.runQuery(async (executor) => {
    const searchText = parseText(input);

    async function selectGroup<Match>(
      selectMatches: (executor: SqlExecutor, text: string, limit: number) => Promise<Match[]>,
    ): Promise<MatchGroup<Match>> {
      const matches = searchText
        ? await selectMatches(executor, searchText, MAX_MATCH_COUNT + 1)
        : [];
      return {
        matches: matches.slice(0, MAX_MATCH_COUNT),
        isTruncated: matches.length > MAX_MATCH_COUNT,
      };
    }

    return {
      searchText,
      profiles: await selectGroup(selectProfileMatches),
      options: await selectGroup(selectOptionMatches),
      places: await selectGroup(selectPlaceMatches),
      sightings: await selectGroup(selectSightingMatches),
    };
  });
}
