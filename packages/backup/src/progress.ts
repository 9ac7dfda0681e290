import { createYielder } from "./createYielder";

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
  /** Yields as `createYielder` describes. Rejects once `signal` aborts. */
  yieldToEventLoop(): Promise<void>;
}

export function createProgressTracker({ signal, onProgress }: ArchiveControls): ProgressTracker {
  let currentPhase: ArchiveProgress["phase"] = "readingRows";
  let totalCount = 0;
  let completedCount = 0;
  const yieldIfDue = createYielder();
  const getPercent = (): number => Math.floor((100 * completedCount) / Math.max(totalCount, 1));

  async function yieldToEventLoop(): Promise<void> {
    await yieldIfDue();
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
