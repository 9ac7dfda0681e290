import { delay } from "es-toolkit";

interface ArchiveProgress {
  phase: "readingRows" | "copyingFiles" | "writingRows";
  /** An integer from 0 to 100, within `phase`. */
  percent: number;
}

export interface ArchiveControls {
  signal?: AbortSignal;
  /** Called when the phase or the percentage changes. */
  onProgress?: (progress: ArchiveProgress) => void;
}

export interface ProgressTracker {
  startPhase(phase: ArchiveProgress["phase"], totalUnitCount: number): void;
  /** Reports progress, then does what `yieldToEventLoop` does. */
  addCompletedUnits(unitCount: number): Promise<void>;
  /** Yields when `MAX_BLOCKING_MS` have passed since it last did. Rejects once `signal` aborts. */
  yieldToEventLoop(): Promise<void>;
}

/** File handles are synchronous, so awaiting them lets no render or press through. */
const MAX_BLOCKING_MS = 25;

export function createProgressTracker({ signal, onProgress }: ArchiveControls): ProgressTracker {
  let currentPhase: ArchiveProgress["phase"] = "readingRows";
  let totalCount = 0;
  let completedCount = 0;
  let lastYieldTime = performance.now();
  const getPercent = (): number => Math.floor((100 * completedCount) / Math.max(totalCount, 1));

  async function yieldToEventLoop(): Promise<void> {
    if (performance.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      await delay(0);
      lastYieldTime = performance.now();
    }
    if (signal?.aborted) throw new Error(`signal aborted in phase "${currentPhase}"`);
  }

  return {
    yieldToEventLoop,

    startPhase(phase, totalUnitCount) {
      currentPhase = phase;
      totalCount = totalUnitCount;
      completedCount = 0;
      onProgress?.({ phase, percent: 0 });
    },

    addCompletedUnits(unitCount) {
      const previousPercent = getPercent();
      completedCount += unitCount;
      const percent = getPercent();
      if (percent !== previousPercent) onProgress?.({ phase: currentPhase, percent });
      return yieldToEventLoop();
    },
  };
}
