import type { Coordinates, SightingDraft } from "@oftmet/domain";
import type { SuggestionLocation } from "@oftmet/use-cases";
import { useState } from "react";
import { useSuggestCategoryQuery } from "./profileEndpoints";

type DraftUpdater = (changes: Partial<SightingDraft>) => void;

interface DraftSuggestions {
  /** `storedDraft`, with the suggested category if it has none. */
  draft: SightingDraft;
  /** Also stores the suggested category and freezes the suggestions. */
  updateDraft: DraftUpdater;
  suggestionLocation: SuggestionLocation;
  /** Stops a late position fix from changing the suggestions that are on screen. */
  freezeSuggestions: () => void;
}

/** The suggestions follow `coordinates` only until the user starts to use the form. */
export function useDraftSuggestions(
  storedDraft: SightingDraft,
  updateStoredDraft: DraftUpdater,
  coordinates: Coordinates | null,
): DraftSuggestions {
  const [snapshot, setSnapshot] = useState<{ coordinates: Coordinates | null } | null>(null);
  const suggestionLocation = {
    point: storedDraft.location.point,
    originalCoordinates: snapshot ? snapshot.coordinates : coordinates,
  };
  const { data: suggestedCategoryId } = useSuggestCategoryQuery(suggestionLocation, {
    skip: storedDraft.categoryId !== null,
  });
  const categoryId = storedDraft.categoryId ?? suggestedCategoryId ?? null;

  function freezeSuggestions(): void {
    if (!snapshot) setSnapshot({ coordinates });
  }

  function updateDraft(changes: Partial<SightingDraft>): void {
    // Another category replaces every avatar anyway, so its order can use the latest position.
    if (changes.categoryId) setSnapshot({ coordinates });
    else freezeSuggestions();
    updateStoredDraft({ categoryId, ...changes });
  }

  return {
    draft: { ...storedDraft, categoryId },
    updateDraft,
    suggestionLocation,
    freezeSuggestions,
  };
}
