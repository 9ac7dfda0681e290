import type { Negative, SightingDraft } from "@oftmet/domain";
import { throttle } from "es-toolkit";
import { useEffect, useMemo, useState } from "react";
import { useAppStateChange } from "../../services/useAppStateChange";
import { useUpdateNegativeDraftMutation } from "./negativeEndpoints";

const AUTOSAVE_INTERVAL_MS = 500;

/** Holds the draft of `negative`, and stores it as it changes, on backgrounding and on unmount. */
export function useAutosavedDraft(
  negative: Negative,
): [draft: SightingDraft, updateDraft: (changes: Partial<SightingDraft>) => void] {
  const negativeId = negative.id;
  const [draft, setDraft] = useState(negative.draft);
  const [updateNegativeDraft] = useUpdateNegativeDraftMutation({ selectFromResult: () => ({}) });
  const saveDraft = useMemo(
    () =>
      throttle(
        (nextDraft: SightingDraft) => void updateNegativeDraft({ negativeId, draft: nextDraft }),
        AUTOSAVE_INTERVAL_MS,
      ),
    [negativeId, updateNegativeDraft],
  );

  useEffect(() => () => saveDraft.flush(), [saveDraft]);
  useAppStateChange(() => saveDraft.flush());

  function updateDraft(changes: Partial<SightingDraft>): void {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    saveDraft(nextDraft);
  }

  return [draft, updateDraft];
}
