/** Processes all its pending rows, and returns promptly once `signal` aborts. */
export type Job = (signal: AbortSignal) => Promise<void>;

export interface JobRunner<Name extends string> {
  /** Starts the job. If it is running, it runs once more when it finishes. */
  schedule(name: Name): void;
  /** Aborts and awaits every job, runs `callback`, and then schedules every job. */
  runWhileSuspended<Result>(callback: () => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
  /** Aborts and awaits every job, permanently. */
  stop(): Promise<void>;
}

/** Runs each of `jobs` serially, and different jobs concurrently. */
export function createJobRunner<Name extends string>(
  jobs: Record<Name, Job>,
  reportError: (error: unknown) => void,
): JobRunner<Name> {
  const scheduledNames = new Set<Name>();
  const activeRuns = new Map<Name, Promise<void>>();
  let abortController = new AbortController();
  let suspensionCount = 0;

  function scheduleJob(name: Name): void {
    scheduledNames.add(name);
    if (suspensionCount > 0 || activeRuns.has(name)) return;

    scheduledNames.delete(name);
    const run = jobs[name](abortController.signal)
      .catch(reportError)
      .finally(() => {
        activeRuns.delete(name);
        if (scheduledNames.has(name)) scheduleJob(name);
      });
    activeRuns.set(name, run);
  }

  async function waitUntilIdle(): Promise<void> {
    while (activeRuns.size > 0) await Promise.all(activeRuns.values());
  }

  function suspendJobs(): Promise<void> {
    suspensionCount += 1;
    abortController.abort();
    return waitUntilIdle();
  }

  function resumeJobs(): void {
    suspensionCount -= 1;
    if (suspensionCount > 0) return;
    abortController = new AbortController();
    for (const name of Object.keys(jobs) as Name[]) scheduleJob(name);
  }

  return {
    schedule: scheduleJob,
    waitUntilIdle,
    stop: suspendJobs,

    async runWhileSuspended(callback) {
      await suspendJobs();
      try {
        return await callback();
      } finally {
        resumeJobs();
      }
    },
  };
}
