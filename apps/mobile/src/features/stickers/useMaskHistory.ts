import { applyOutline, EMPTY_MASK_PATH, type OutlineMode } from "@oftmet/graphics/stickers";
import { Skia, type SkPoint, type SkSize } from "@shopify/react-native-skia";
import { useState } from "react";
import { useErrorToast } from "../../ui/useErrorToast";

export interface MaskHistory {
  maskPath: string;
  /** Always `add` while the mask is empty. */
  mode: OutlineMode;
  canUndo: boolean;
  setMode: (mode: OutlineMode) => void;
  /** Applies the polygon `points`, in photo pixels, in the current `mode`. */
  pushOutline: (points: SkPoint[], photoSize: SkSize) => void;
  undoOutline: () => void;
}

function getCurrentMaskPath(maskPaths: string[]): string {
  return maskPaths.at(-1) ?? EMPTY_MASK_PATH;
}

export function useMaskHistory(): MaskHistory {
  const showError = useErrorToast();
  const [maskPaths, setMaskPaths] = useState<string[]>([]);
  const [mode, setMode] = useState<OutlineMode>("add");
  const maskPath = getCurrentMaskPath(maskPaths);

  function updateHistory(nextMaskPaths: string[]): void {
    setMaskPaths(nextMaskPaths);
    if (getCurrentMaskPath(nextMaskPaths) === EMPTY_MASK_PATH) setMode("add");
  }

  function pushOutline(points: SkPoint[], photoSize: SkSize): void {
    try {
      const nextMaskPath = applyOutline(Skia, maskPath, { mode, points }, photoSize);
      if (nextMaskPath !== maskPath) updateHistory([...maskPaths, nextMaskPath]);
    } catch (error) {
      showError(error);
    }
  }

  return {
    maskPath,
    mode,
    canUndo: maskPaths.length > 0,
    setMode,
    pushOutline,
    undoOutline: () => updateHistory(maskPaths.slice(0, -1)),
  };
}
