export interface LevelProgress {
  level: number;
  /** Progress from the current level to the next, from 0 to 1. */
  ratio: number;
  remainingMeetCount: number;
}

export function getLevel(meetCount: number): number {
  return Math.floor(Math.sqrt(meetCount)) + 1;
}

export function getLevelProgress(meetCount: number): LevelProgress {
  const level = getLevel(meetCount);
  const currentThreshold = (level - 1) ** 2;
  const nextThreshold = level ** 2;
  return {
    level,
    ratio: (meetCount - currentThreshold) / (nextThreshold - currentThreshold),
    remainingMeetCount: nextThreshold - meetCount,
  };
}

/** Rounds down, so only a complete set reads 100. */
export function getCompletionPercent(filledCount: number, optionCount: number): number {
  return optionCount === 0 ? 0 : Math.floor((filledCount * 100) / optionCount);
}
