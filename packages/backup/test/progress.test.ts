import { createProgressTracker } from "@oftmet/backup";
import { expect, it, vi } from "vitest";

it("reports each whole percentage once", async () => {
  const percentages: number[] = [];
  const tracker = createProgressTracker({ onProgress: ({ percent }) => percentages.push(percent) });

  tracker.startPhase("copyingFiles", 1000);
  for (const unitCount of [4, 4, 4, 488, 500]) await tracker.addCompletedUnits(unitCount);

  expect(percentages).toEqual([0, 1, 50, 100]);
});

it.each([
  { elapsedMs: 24, expectedCallCount: 0 },
  { elapsedMs: 25, expectedCallCount: 1 },
])(
  "lets $expectedCallCount pending timers run after $elapsedMs ms of work",
  async ({ elapsedMs, expectedCallCount }) => {
    vi.useFakeTimers({ toFake: ["performance"] });
    const tracker = createProgressTracker({});
    const handleTimeout = vi.fn();
    setTimeout(handleTimeout, 0);
    vi.advanceTimersByTime(elapsedMs);

    await tracker.yieldToEventLoop();

    expect(handleTimeout).toHaveBeenCalledTimes(expectedCallCount);
  },
);
