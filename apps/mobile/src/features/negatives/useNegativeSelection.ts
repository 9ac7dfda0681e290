import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useHardwareBackPress } from "../../ui/useHardwareBackPress";

export interface NegativeSelection {
  /** True in selection mode, where a press selects a negative instead of opening it. */
  isActive: boolean;
  includesAll: (negativeIds: string[]) => boolean;
  /** Deselects `negativeIds` when all are selected, and otherwise selects them. */
  toggleAll: (negativeIds: string[]) => void;
  startSelection: (negativeIds: string[]) => void;
  endSelection: () => void;
}

/** Android's back button ends selection mode before it leaves the screen. */
export function useNegativeSelection(): NegativeSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isFocused = useIsFocused();
  const isActive = selectedIds !== null;

  useHardwareBackPress(isActive && isFocused, () => setSelectedIds(null));

  function includesAll(negativeIds: string[]): boolean {
    return negativeIds.every((id) => selectedIds?.has(id));
  }

  function toggleAll(negativeIds: string[]): void {
    const nextIds = new Set(selectedIds);
    if (includesAll(negativeIds)) for (const id of negativeIds) nextIds.delete(id);
    else for (const id of negativeIds) nextIds.add(id);
    setSelectedIds(nextIds);
  }

  return {
    isActive,
    includesAll,
    toggleAll,
    startSelection: (negativeIds) => setSelectedIds(new Set(negativeIds)),
    endSelection: () => setSelectedIds(null),
  };
}
